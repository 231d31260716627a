import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

/** `hung` takes connections and never answers, as a dead access point does. */
type Condition = "working" | "hung" | "noWebSockets";

/** A relay in front of the server, to be a bad network. What hangs stays dead when it works again. */
export async function startSchoolNetwork(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let condition: Condition = "working";
  let unansweredHandshakes = 0;

  function track(socket: Socket) {
    sockets.add(socket);
    return socket.on("error", () => {}).on("close", () => sockets.delete(socket));
  }

  const relay = createServer((browser) => {
    track(browser).once("data", (request) => {
      const isHandshake = /^upgrade: websocket/im.test(String(request));
      if (condition === "hung") return void (unansweredHandshakes += Number(isHandshake));
      if (isHandshake && condition === "noWebSockets") {
        return void browser.end("HTTP/1.1 403 Forbidden\r\nContent-Length: 0\r\n\r\n");
      }
      const server = track(connect(Number(port), hostname));
      server.write(request);
      browser.pipe(server).pipe(browser);
    });
  });
  await once(relay.listen(0, hostname), "listening");

  return {
    url: `http://${hostname}:${(relay.address() as AddressInfo).port}`,
    unansweredHandshakes: () => unansweredHandshakes,
    become(next: Condition) {
      condition = next;
      if (next === "hung") sockets.forEach((socket) => socket.unpipe().resume());
    },
    close() {
      sockets.forEach((socket) => socket.destroy());
      relay.close();
    },
  };
}
