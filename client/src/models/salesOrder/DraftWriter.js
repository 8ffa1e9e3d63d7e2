import {Mutex} from 'async-mutex';
import {makeObservable, observable, observableRef, runInAction} from 'mobx';
import {orderRepository} from '../../repositories/orderRepository';
import {saveDraft, sendOrder} from '../../services/orders/orderActions';

function isEmptyDraft({status, lines, comment}) {
  return status === 'draft' && lines.length === 0 && comment.trim() === '';
}

/** Writes an editor's content in sequence, so that no save overtakes Send. */
export class DraftWriter {
  /** Why the latest content is not stored, or null. */
  error = null;
  /** Someone else changed the refused order, so `order` is now a new draft. */
  hasLostConflict = false;
  isPending = false;
  sentOrder = null;
  mutex = new Mutex();

  /** `getContent` returns the user-entered fields of `order`. */
  constructor(session, order, getContent) {
    this.session = session;
    this.order = order;
    this.getContent = getContent;
    this.isStored = order.lines.length > 0 || Boolean(order.comment);
    makeObservable(this, {
      order: observableRef,
      error: observableRef,
      isStored: observable,
      hasLostConflict: observable,
    });
  }

  /** Changes that arrive during a write share the next one. */
  saveInBackground() {
    if (!this.isPending) {
      this.isPending = true;
      // The screens show a failure from `error`.
      this.save().catch(() => {});
    }
  }

  /** Stores the content. An empty draft is deleted instead. */
  save() {
    return this.mutex.runExclusive(async () => {
      this.isPending = false;
      if (this.sentOrder) {
        return;
      }
      try {
        await this.writeEdit(this.getEdit());
      } catch (error) {
        runInAction(() => {
          this.error = error;
        });
        throw error;
      }
    });
  }

  /** Returns the stored order, which is a draft if the edit lost a conflict. */
  send() {
    const requestedOrderId = this.order.id;
    return this.mutex.runExclusive(async () => {
      if (this.sentOrder) {
        return this.sentOrder;
      }
      // A save ahead in the queue found a conflict that the user has not seen.
      if (this.order.id !== requestedOrderId) {
        return this.order;
      }
      const storedOrder = await sendOrder(this.session, this.getEdit());
      this.recordWrite(storedOrder);
      this.sentOrder = storedOrder.status === 'draft' ? null : storedOrder;
      return storedOrder;
    });
  }

  getEdit() {
    return {...this.order, ...this.getContent()};
  }

  async writeEdit(edit) {
    const options = {isSilent: true};
    if (isEmptyDraft(edit)) {
      await this.session.database.runTransaction(
        transaction => orderRepository.removeDraft(transaction, edit.id),
        options,
      );
      this.recordWrite(null);
    } else {
      this.recordWrite(await saveDraft(this.session, edit, options));
    }
  }

  recordWrite(storedOrder) {
    runInAction(() => {
      this.error = null;
      this.isStored = storedOrder !== null;
      if (storedOrder && storedOrder.id !== this.order.id) {
        this.order = storedOrder;
        this.hasLostConflict = true;
      }
    });
  }
}
