import type { CommandHandlers } from '../../protocol/viewer/commands';
import type { ViewerMessage, ViewerRequest } from '../../protocol/viewer/messages';
import { serializeError } from '../../protocol/viewer/ViewerError';

/** `handlers` must be synchronous. A command without a handler has the result `null`. */
export function answerViewerRequest(
  handlers: Partial<CommandHandlers>,
  { requestId, name, params }: ViewerRequest,
): ViewerMessage {
  try {
    return { type: 'result', requestId, result: handlers[name]?.(params as never) ?? null };
  } catch (error) {
    return { type: 'error', requestId, error: serializeError(error) };
  }
}
