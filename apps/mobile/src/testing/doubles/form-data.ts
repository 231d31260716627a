// A phone's FormData takes a file as `{ uri, name, type }`, which Node's would turn into text.
// As on a phone, it must be in place before axios loads.
globalThis.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;
