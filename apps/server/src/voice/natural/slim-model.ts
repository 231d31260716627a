import proto from "onnx-proto";
import { convolveAsPictures, integersNamed, type Graph } from "../../speech/onnx-graph";

const { ModelProto, TensorProto } = proto.onnx;

/** The runtime must be able to read small tensors, such as shapes, while it checks the graph. */
const MAX_INLINE_BYTES = 4096;

/** The layers that take two thirds of the time. Their weights are a sixth of the file. */
const BUSIEST = /\/generator\/(resblocks|noise_res)\./;

/** The busiest layers' activation is a sine squared, and the runtime's `Pow` is slow. */
function squareByMultiplying(graph: Graph): void {
  for (const layer of graph.node ?? []) {
    const [base = ""] = layer.input ?? [];
    if (layer.opType !== "Pow" || !BUSIEST.test(base) || !base.includes("/Sin")) continue;
    Object.assign(layer, { opType: "Mul", input: [base, base] });
  }
}

/** Where the speech's features and its pitch enter the part that makes samples. */
const GENERATOR_ENTRIES = /\/generator\/(LeakyRelu|f0_upsamp\/Resize)$/;
/** In frames, 80 to the second. Kokoro leaves about 30 silent before speech, and 40 after it. */
const CROP = { starts: [16], ends: [-20], axes: [2] };

/** Silence costs as much to make as speech, and is trimmed off afterwards. */
function skipSilentEnds(graph: Graph): void {
  const bounds = Object.entries(CROP).map(([name, value]) => integersNamed(`crop/${name}`, value));
  graph.initializer?.push(...bounds);
  graph.node = graph.node?.flatMap((layer) => {
    if (!GENERATOR_ENTRIES.test(layer.name ?? "")) return [layer];
    const [whole = "", ...settings] = layer.input ?? [];
    const cropped = `${whole}/cropped`;
    layer.input = [cropped, ...settings];
    const input = [whole, ...bounds.map(({ name }) => name ?? "")];
    return [{ opType: "Slice", input, output: [cropped] }, layer];
  });
}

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
  squareByMultiplying(graph);
  skipSilentEnds(graph);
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
