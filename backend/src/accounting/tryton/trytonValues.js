/** Tryton's JSON-RPC tags decimals and dates with `__class__`. */
export function encodeDecimal(decimal) {
  return {__class__: 'Decimal', decimal};
}

export function encodeDate(dateKey) {
  const [year, month, day] = dateKey.split('-').map(Number);
  return {__class__: 'date', year, month, day};
}
