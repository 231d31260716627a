export type Caller = { accessToken: string } | null;

export function headersFor(as: Caller): Record<string, string> {
  return as ? { authorization: `Bearer ${as.accessToken}` } : {};
}

export async function readReply(reply: Response) {
  const text = await reply.text();
  const hasJson = text !== "" && reply.headers.get("content-type")?.includes("json");
  return { status: reply.status, text, body: hasJson ? JSON.parse(text) : undefined };
}

/** Calls a server over real HTTP. A form goes as multipart, and any other body as JSON. */
export async function request(as: Caller, method: string, url: string, body?: unknown) {
  const headers = headersFor(as);
  if (body === undefined || body instanceof FormData) {
    return readReply(await fetch(url, { method, headers, body }));
  }
  headers["content-type"] = "application/json";
  return readReply(await fetch(url, { method, headers, body: JSON.stringify(body) }));
}

/** The reply's body, for a call that must succeed. */
export async function requestOk(as: Caller, method: string, url: string, body?: unknown) {
  const reply = await request(as, method, url, body);
  if (reply.status !== 200) throw new Error(`${method} ${url} gave ${reply.status}: ${reply.text}`);
  return reply.body;
}

export function formOf(fields: object): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value instanceof Uint8Array) form.set(name, new Blob([new Uint8Array(value)]), "take");
    else if (value !== undefined) form.set(name, asText(value));
  }
  return form;
}

/** A value as an address or a form carries it. */
export function asText(value: unknown): string {
  return typeof value === "string" ? Buffer.from(value).toString() : JSON.stringify(value);
}
