import {ApiError} from '../utils/ApiError.js';
import {ACCESS_CHANGED} from '../models/eventModel.js';
import {authenticate} from '../services/sessionService.js';

/** A socket whose token is refused closes with 4000 plus the HTTP status. */
const APPLICATION_CLOSE_CODE_BASE = 4000;
const TRY_AGAIN_CLOSE_CODE = 1013;

function sendEvent({socket}, type) {
  socket.send(JSON.stringify({type}));
}

function isInAudience({user}, {repId}) {
  return repId === null || repId === user.id || user.role === 'supervisor';
}

/** The open sockets of this instance, and who may receive which event. */
export class EventHub {
  #context;
  #subscribersByCompanyId = new Map();

  constructor(context) {
    this.#context = context;
  }

  add({socket, user, authorization}) {
    const {companyId} = user;
    const subscriber = {socket, user, authorization, isResponsive: true};
    const subscribers =
      this.#subscribersByCompanyId.get(companyId) ?? new Set();
    this.#subscribersByCompanyId.set(companyId, subscribers.add(subscriber));

    socket.on('pong', () => {
      subscriber.isResponsive = true;
    });
    socket.on('error', error =>
      this.#context.logger.debug({err: error}, 'Event socket failed'),
    );
    socket.on('close', () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) {
        this.#subscribersByCompanyId.delete(companyId);
      }
    });
    // The session may have ended between the handshake and this call.
    this.#reauthenticate(subscriber);
  }

  deliver(event) {
    const subscribers = this.#subscribersByCompanyId.get(event.companyId) ?? [];
    for (const subscriber of subscribers) {
      if (event.type !== ACCESS_CHANGED) {
        if (isInAudience(subscriber, event)) {
          sendEvent(subscriber, event.type);
        }
      } else if (subscriber.user.id === event.userId) {
        this.#reauthenticate(subscriber);
      }
    }
  }

  /** After lost notifications, any session may have ended and any sync be due. */
  recoverMissedEvents() {
    for (const subscriber of this.#listSubscribers()) {
      this.#reauthenticate(subscriber);
      sendEvent(subscriber, 'catalog');
    }
  }

  /** Drops the sockets that did not answer the previous heartbeat's ping. */
  sendHeartbeats() {
    for (const subscriber of this.#listSubscribers()) {
      if (subscriber.isResponsive) {
        subscriber.isResponsive = false;
        subscriber.socket.ping();
        sendEvent(subscriber, 'heartbeat');
      } else {
        subscriber.socket.terminate();
      }
    }
  }

  #listSubscribers() {
    return [...this.#subscribersByCompanyId.values()].flatMap(set => [...set]);
  }

  async #reauthenticate(subscriber) {
    const {socket, authorization} = subscriber;
    try {
      subscriber.user = await authenticate(this.#context, authorization);
    } catch (error) {
      if (error instanceof ApiError) {
        socket.close(APPLICATION_CLOSE_CODE_BASE + error.status, error.code);
      } else {
        this.#context.logger.warn({err: error}, 'Socket authentication failed');
        socket.close(TRY_AGAIN_CLOSE_CODE);
      }
    }
  }
}
