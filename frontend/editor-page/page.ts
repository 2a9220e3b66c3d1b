import type { Editor } from '@tiptap/core';

import { runCommand } from '../src/services/articles/rich-text/editor-commands';
import type {
  MessageFromPage,
  MessageToPage,
} from '../src/services/articles/rich-text/editor-protocol';
import { mountEditor } from '../src/services/articles/rich-text/mount-editor';

/** The script of the page that tentap shows on a phone. It speaks tentap's bridge messages. */

interface BridgeMessage {
  id?: string;
  payload: MessageToPage;
}

declare const ReactNativeWebView: { postMessage: (message: string) => void };

let editor: Editor | undefined;
let lastMessageId: string | undefined;

function send(message: MessageFromPage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function receive(event: Event): void {
  const { id, payload: message }: BridgeMessage = JSON.parse(
    (event as MessageEvent<string>).data,
  );
  // Android delivers each message twice, and tentap numbers them for that reason.
  if (id && id === lastMessageId) return;
  lastMessageId = id;

  if (message.type === 'article-setup' && !editor) {
    document.head.appendChild(document.createElement('style')).textContent =
      message.payload.css;
    editor = mountEditor(document.getElementById('root')!, message.payload, {
      onChange: (payload) => send({ type: 'article-change', payload }),
      onSelect: (payload) => send({ type: 'article-select', payload }),
    });
  } else if (message.type === 'article-command' && editor) {
    runCommand(editor, message.payload);
  }
}

// iOS posts to the window and Android to the document.
window.addEventListener('message', receive);
document.addEventListener('message', receive);
