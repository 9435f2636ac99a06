interface Settlers {
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
}

/** Matches replies on a message channel to the requests that await them. */
export class PendingRequests {
  private readonly settlersById = new Map<number, Settlers>();
  private nextRequestId = 1;

  /** Calls `sendRequest` with a new ID, and resolves with the reply to that ID. */
  addRequest(sendRequest: (requestId: number) => void): Promise<unknown> {
    const requestId = this.nextRequestId++;
    return new Promise((resolve, reject) => {
      this.settlersById.set(requestId, { resolve, reject });
      sendRequest(requestId);
    });
  }

  resolveRequest(requestId: number, result: unknown): void {
    this.settlersById.get(requestId)?.resolve(result);
    this.settlersById.delete(requestId);
  }

  rejectRequest(requestId: number, error: Error): void {
    this.settlersById.get(requestId)?.reject(error);
    this.settlersById.delete(requestId);
  }

  rejectAllRequests(error: Error): void {
    for (const requestId of [...this.settlersById.keys()]) this.rejectRequest(requestId, error);
  }
}
