export const invoice = {
  title: 'Invoice',
  documentName: 'Invoice {{number}}',
  date: 'Date',
  deliveryDate: 'Delivery',
  externalDocNo: 'Accounting document',
  seller: 'From',
  buyer: 'Bill to',
  taxId: 'Tax ID {{taxId}}',
  draftNotice:
    'Draft with a temporary number. This order has not been placed yet.',
  temporaryNotice:
    'Temporary number. The final number is assigned when the order is received.',
  columns: {
    index: '#',
    name: 'Item',
    sku: 'SKU',
    quantity: 'Quantity',
    price: 'Price',
    sum: 'Amount',
  },
  total: 'Total',
  externalTotal: 'Total in accounting',
  comment: 'Comment: {{comment}}',
  issuedBy: 'Issued by',
  receivedBy: 'Received by',
  page: '{{number}} · Page {{page}} of {{pageCount}}',
};
