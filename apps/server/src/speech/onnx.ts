// Held at 1.17.0: later releases download CUDA when installed, and the newest send telemetry.
import ort, { type InferenceSession, type Tensor } from "onnxruntime-node";

const ERRORS_ONLY = 3;

/** One thread each: the pool, not the model, spreads work over cores. */
export function loadModel(
  path: string,
  options?: InferenceSession.SessionOptions,
): Promise<InferenceSession> {
  return ort.InferenceSession.create(path, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    logSeverityLevel: ERRORS_ONLY,
    ...options,
  });
}

export const floats = (data: Float32Array, shape: number[]): Tensor =>
  new ort.Tensor("float32", data, shape);

export const integers = (values: number[], shape: number[]): Tensor =>
  new ort.Tensor("int64", BigInt64Array.from(values, BigInt), shape);

export function outputOf(outputs: InferenceSession.ReturnType, name: string): Tensor {
  const tensor = outputs[name];
  if (!tensor) throw new Error(`The model has no output named ${name}`);
  return tensor;
}

export function floatsOf({ data }: Tensor): Float32Array {
  if (!(data instanceof Float32Array)) throw new Error("The model's output is not float32");
  return data;
}
