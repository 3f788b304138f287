const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
// The server sends a ping every 25 s.
const IDLE_TIMEOUT_MS = 60_000;

export type LiveSocket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

interface LiveConnectionOptions {
  openSocket(): LiveSocket;
  getAccessToken(): string;
  syncChanges(): Promise<void>;
}

/** Holds the WebSocket that announces changes. The server announces one on each connection, to catch up. */
export class LiveConnection {
  private readonly options: LiveConnectionOptions;
  private socket: LiveSocket | null = null;
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: LiveConnectionOptions) {
    this.options = options;
  }

  /** Replaces the current socket, which may be dead without notice after a network change. */
  connect(): void {
    this.disconnect();
    const socket = this.options.openSocket();
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: this.options.getAccessToken() }));
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data as string) as { type: string });
    socket.onclose = () => this.handleLoss();
    this.socket = socket;
    this.restartIdleTimer();
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleMessage({ type }: { type: string }): void {
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    this.restartIdleTimer();
    if (type === 'changed') void this.options.syncChanges();
  }

  /**
   * The sync refreshes a refused token and shows whether the server is reachable. Behind a proxy that
   * blocks WebSockets, it amounts to polling.
   */
  private handleLoss(): void {
    this.disconnect();
    void this.options.syncChanges();
    // The random factor spreads the reconnections of all devices after a server restart.
    this.timer = setTimeout(() => this.connect(), this.reconnectDelayMs * (1 + Math.random() / 2));
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  private restartIdleTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleLoss(), IDLE_TIMEOUT_MS);
  }
}
