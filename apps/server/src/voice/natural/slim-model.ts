import proto from "onnx-proto";
import { convolveAsPictures } from "../../speech/onnx-graph";

const { ModelProto, TensorProto } = proto.onnx;

/** The runtime must be able to read small tensors, such as shapes, while it checks the graph. */
const MAX_INLINE_BYTES = 4096;

/** The layers that take two thirds of the time. Their weights are a sixth of the file. */
const BUSIEST = /\/generator\/(resblocks|noise_res)\./;

/**
 * Kokoro's graph alone, pointing at the weights where they lie in the file `location`. The runtime
 * then maps them, where it would otherwise hold two copies. The graph also takes a speed for each
 * phoneme, in place of one for all.
 */
export function slimModel(file: Buffer, location: string): Uint8Array {
  const model = ModelProto.decode(file);
  const graph = model.graph ?? {};
  const busiest =
    graph.node?.filter(({ opType, name }) => opType === "Conv" && BUSIEST.test(name ?? "")) ?? [];
  const repacked = new Set(busiest.flatMap(({ input }) => input ?? []));
  convolveAsPictures(graph, busiest);

  const inputs = graph.input ?? [];
  const speed = inputs.find(({ name }) => name === "speed")?.type?.tensorType;
  if (speed) speed.shape = { dim: [{ dimParam: "phonemes" }] };

  for (const tensor of graph.initializer ?? []) {
    const { name, dataType, dims, rawData } = tensor;
    if (!rawData || rawData.length <= MAX_INLINE_BYTES) continue;
    // The decoder gives views of the file, not copies.
    const offset = rawData.byteOffset - file.byteOffset;
    tensor.externalData = Object.entries({ location, offset, length: rawData.length }).map(
      ([key, value]) => ({ key, value: String(value) }),
    );
    tensor.dataLocation = TensorProto.DataLocation.EXTERNAL;
    tensor.rawData = null;
    if (repacked.has(name ?? "")) continue;
    // The runtime makes a repacked copy of a constant, but not of an input's default.
    const shape = { dim: dims?.map((dimValue) => ({ dimValue })) };
    inputs.push({ name, type: { tensorType: { elemType: dataType, shape } } });
  }
  return ModelProto.encode(model).finish();
}
