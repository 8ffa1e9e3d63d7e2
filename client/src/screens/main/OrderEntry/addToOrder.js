import {showToast} from '../../../components';
import {getValidationText} from '../../../utils';

/** Like `editor.addProduct`, but tells the user when the order is full. */
export function addToOrder(editor, product, qty) {
  const line = editor.addProduct(product, qty);
  if (!line) {
    showToast(getValidationText('tooManyLines'), 'warning');
  }
  return line;
}
