import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Frame, ServerEvents } from '@travel-booking/contract';
import {
  addMessages,
  refreshLive,
  updateMessages,
} from '../../services/messages/message-cache';
import { pushGateway } from '../../services/messages/push-gateway';
import { SocketClient } from '../../services/messages/socket-client';
import { withReadMark } from '../../utils/messages/message-list';
import { OutboxSender } from './outbox-sender';
import { useOutbox } from './outbox.store';
import { handleUnauthorized } from '../session.store';
import { useSheetProgress } from '../sheet-progress.store';

interface LiveSession {
  token: string;
  userId: string;
  /** Called when a trip has changed, or may have while the socket was down. */
  onTripsChanged: () => void;
}

/** Keeps the session's socket open and the app in step with it. Returns the way to stop. */
export function startLiveSession({
  token,
  userId,
  onTripsChanged,
}: LiveSession): () => void {
  const socket = new SocketClient(token, {
    onFrame: handle,
    onDrop: () => sender.setConnected(false),
    onSignedOut: handleUnauthorized,
  });
  const sender = new OutboxSender(userId, socket);

  function handle({ event, data }: Frame<ServerEvents>): void {
    switch (event) {
      case 'session.ready':
        sender.setConnected(true);
        onTripsChanged();
        void pushGateway.check();
        return void refreshLive('messages', 'threads', 'inbox', 'notices');
      case 'session.ended':
        return handleUnauthorized('session_revoked', data.reason);
      case 'message.new':
        addMessages(data.bookingId, [data]);
        return void refreshLive('threads', 'inbox');
      case 'message.ack':
        // The stored message takes the pending one's place before that leaves the screen.
        addMessages(data.bookingId, [data]);
        return void sender.settle(data.clientId, 'sent');
      case 'error':
        return void sender.settle(data.clientId, 'refused');
      case 'thread.read':
        updateMessages(data.bookingId, (known) => withReadMark(known, data));
        return void refreshLive('threads', 'inbox', 'notices');
      case 'thread.closed':
        return void refreshLive('inbox');
      case 'itinerary.changed':
        return onTripsChanged();
      case 'sheet.progress':
        return useSheetProgress.setState({ progress: data });
      case 'notice.new':
        if (data.bookingId && data.kind !== 'agent_message') onTripsChanged();
        void pushGateway.check(data.id);
        return void refreshLive('threads', 'notices');
    }
  }

  const followNetwork = (): void =>
    onlineManager.isOnline() ? socket.connect() : socket.disconnect();
  const subscriptions = [
    onlineManager.subscribe(followNetwork),
    focusManager.subscribe((isFocused) => isFocused && followNetwork()),
    useOutbox.subscribe(() => sender.sendNext()),
  ];
  followNetwork();
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    socket.disconnect();
  };
}
