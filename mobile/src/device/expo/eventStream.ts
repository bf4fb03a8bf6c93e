import { fetch } from 'expo/fetch';
import type { EventStream } from '../eventStream';

export function createExpoEventStream(): EventStream {
  return {
    async read({ url, headers }, signal, onText) {
      try {
        const response = await fetch(url, { headers: { ...headers, Accept: 'text/event-stream' }, signal });
        if (!response.ok || !response.body) return response.status;

        const reader = response.body.getReader();
        const decoder = new TextDecoder();
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
          onText(decoder.decode(chunk.value, { stream: true }));
        }
        return response.status;
      } catch {
        return null;
      }
    },
  };
}
