// Adapts Moonshine's published files to our runtime. Their weights are not changed.
import { readFile, writeFile } from "node:fs/promises";
import proto from "onnx-proto";

const { ModelProto } = proto.onnx;
/** The files declare ONNX format 10 but use nothing newer than 9, the most that our runtime reads. */
const FORMAT = 9;
const RUNTIME_OPERATORS = "com.microsoft";

export async function copyModel(
  source: string,
  target: string,
  adapt?: (model: proto.onnx.ModelProto) => void,
): Promise<void> {
  const model = ModelProto.decode(await readFile(source));
  model.irVersion = FORMAT;
  adapt?.(model);
  await writeFile(target, ModelProto.encode(model).finish());
}

/**
 * The decoder turns its largest matrix, the one that gives the logits, from bytes into floats
 * before it multiplies by it. Multiplying the bytes, as its other layers do, is far quicker.
 */
export function keepLogitWeightsAsBytes(decoder: proto.onnx.ModelProto): void {
  decoder.opsetImport.push({ domain: RUNTIME_OPERATORS, version: 1 });
  // Its one node chooses between two graphs: with a cache, and without.
  for (const { g: graph } of decoder.graph?.node?.[0]?.attribute ?? []) {
    const nodes = graph?.node ?? [];
    const makerOf = (name = "") => nodes.find(({ output }) => output?.includes(name));
    const product = makerOf("logits");
    const [states = "", weights] = product?.input ?? [];
    const conversion = makerOf(weights);
    if (product?.opType !== "MatMul" || conversion?.opType !== "DequantizeLinear") {
      throw new Error("Moonshine's decoder is not the one that this was written for");
    }
    product.domain = RUNTIME_OPERATORS;
    product.opType = "DynamicQuantizeMatMul";
    product.input = [states, ...(conversion.input ?? [])];
    nodes.splice(nodes.indexOf(conversion), 1);
  }
}
