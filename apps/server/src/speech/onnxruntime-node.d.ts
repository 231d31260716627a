// This release omits its own declarations. Its API is that of the package it re-exports.
declare module "onnxruntime-node" {
  export * from "onnxruntime-common";
}
