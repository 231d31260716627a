import { EventEmitter } from "node:events";
import { server } from "./stand-in-server";

type Auth = (reply: (credentials: { token: string }) => void) => void;

/** The part of socket.io-client's Socket that the app uses, fed by the stand-in's emitter. */
class StandInSocket {
  connected = false;
  /** As in the library, false once the server has refused or closed the socket. */
  active = false;
  readonly io = {};
  private readonly events = new EventEmitter().setMaxListeners(0);

  constructor(private readonly auth: Auth) {}

  private readonly fire = (event: string, ...payload: unknown[]) =>
    this.events.emit(event, ...payload);
  private readonly receive = (event: string, ...payload: unknown[]) => {
    this.fire("any", event, ...payload);
    this.fire(event, ...payload);
  };
  private readonly drop = () => this.close("io server disconnect");

  private open(token: string) {
    if (!this.active || this.connected) return;
    if (!server.isReachable()) return this.fire("connect_error", new Error("websocket error"));
    if (!server.userOf(token)) {
      this.active = false;
      server.emitter.emit("refused");
      return this.fire("connect_error", new Error("unauthorised"));
    }
    this.connected = true;
    server.emitter.on("event", this.receive).on("drop", this.drop);
    this.fire("connect");
  }

  private close(reason: string) {
    const wasConnected = this.connected;
    this.connected = this.active = false;
    server.emitter.off("event", this.receive).off("drop", this.drop);
    if (wasConnected) this.fire("disconnect", reason);
  }

  connect() {
    this.active = true;
    this.auth(({ token }) => void Promise.resolve().then(() => this.open(token)));
  }

  disconnect() {
    this.close("io client disconnect");
  }

  on(event: string, listener: () => void) {
    this.events.on(event, listener);
  }

  off(event?: string, listener?: () => void) {
    if (event && listener) this.events.off(event, listener);
    else this.events.removeAllListeners();
    return this;
  }

  onAny(listener: () => void) {
    this.on("any", listener);
  }

  offAny(listener: () => void) {
    this.off("any", listener);
  }

  timeout() {
    return { emitWithAck: async () => ({ ok: true }) };
  }
}

export const io = (_url: string, { auth }: { auth: Auth }) => new StandInSocket(auth);
