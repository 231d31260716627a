// Rearranges Moonshine's published files for our runtime. Their weights are not changed.
import { readFile, writeFile } from "node:fs/promises";
import proto from "onnx-proto";

type Model = proto.onnx.ModelProto;
type Graph = proto.onnx.IGraphProto;

const { ModelProto, TensorProto } = proto.onnx;
/** The files declare ONNX format 10 but use nothing newer than 9, the most that our runtime reads. */
const FORMAT = 9;
const RUNTIME_OPERATORS = "com.microsoft";
const AUDIO = "encoder_hidden_states";

const unexpected = () => new Error("Moonshine's files are not those that this was written for");
const readModel = async (path: string) => ModelProto.decode(await readFile(path));

function writeModel(path: string, model: Model, graph = model.graph): Promise<void> {
  const opsetImport = [...model.opsetImport, { domain: RUNTIME_OPERATORS, version: 1 }];
  return writeFile(path, ModelProto.encode({ irVersion: FORMAT, opsetImport, graph }).finish());
}

/**
 * Nearly half of the encoder's time goes on convolutions, and the runtime's quick code for them
 * takes only pictures. So the audio passes through each as a picture that is one row high.
 */
export async function prepareEncoder(source: string, target: string): Promise<void> {
  const model = await readModel(source);
  const { node: nodes = [], initializer } = model.graph ?? {};
  const rowAxis = { name: "row", dataType: TensorProto.DataType.INT64, dims: [1], int64Data: [2] };
  const node = nodes?.flatMap((layer): proto.onnx.INodeProto[] => {
    if (layer.opType !== "Conv") return [layer];
    const [[signal, weights, ...bias], [result]] = [layer.input ?? [], layer.output ?? []];
    if (!signal || !weights || !result) throw unexpected();
    const asRow = (name: string) => `${name}/row`;
    return [
      ...[signal, weights].map((name) => ({
        opType: "Unsqueeze",
        input: [name, rowAxis.name],
        output: [asRow(name)],
      })),
      {
        opType: "Conv",
        input: [asRow(signal), asRow(weights), ...bias],
        output: [asRow(result)],
        // It has no padding or dilation, and the weights give the kernel's shape.
        attribute: layer.attribute
          ?.filter(({ name }) => name === "strides")
          .map(({ name, type, ints }) => ({ name, type, ints: [1, ...(ints ?? [])] })),
      },
      { opType: "Squeeze", input: [asRow(result), rowAxis.name], output: [result] },
    ];
  });
  const graph = { ...model.graph, node, initializer: [...(initializer ?? []), rowAxis] };
  await writeModel(target, model, graph);
}

/**
 * The published decoder is a choice between two whole graphs, without a cache and with one, and the
 * runtime holds the weights once for each. The second can do all the decoding. Of the first, only
 * the part is kept that turns encoded audio into the audio's half of the cache.
 */
export async function prepareDecoder(
  source: string,
  targets: { attention: string; decoder: string },
) {
  const model = await readModel(source);
  const [first, cached] = [branchOf(model, "else_branch"), branchOf(model, "then_branch")];
  // That part looks at the text only for the size of the batch, which the audio has too.
  for (const node of first.node ?? []) {
    if (node.output?.[0]?.endsWith("/encoder_attn/Shape_output_0")) node.input = [AUDIO];
  }
  const attention = partOf(model, first, (name) => name.includes(".encoder."));
  const decoder = partOf(model, cached, (name) => !name.includes(".encoder."));
  keepLogitWeightsAsBytes(decoder);
  await writeModel(targets.attention, model, attention);
  await writeModel(targets.decoder, model, decoder);
}

function branchOf({ graph }: Model, branchName: string): Graph {
  const branch = graph?.node?.[0]?.attribute?.find(({ name }) => name === branchName)?.g;
  if (!branch) throw unexpected();
  return branch;
}

/** One branch as a graph of its own, with only what the wanted outputs need. */
function partOf(
  { graph: whole }: Model,
  branch: Graph,
  isWanted: (name: string) => boolean,
): Graph {
  if (!whole || !branch.node) throw unexpected();
  const output = whole.output?.filter(({ name }) => isWanted(name ?? "")) ?? [];
  const needed = new Set(output.map(({ name }) => name));
  const node = branch.node.toReversed().filter((candidate) => {
    const isNeeded = candidate.output?.some((name) => needed.has(name));
    if (isNeeded) for (const name of candidate.input ?? []) needed.add(name);
    return isNeeded;
  });
  const isNeeded = ({ name }: { name?: string | null }) => needed.has(name);
  return {
    name: branch.name,
    node: node.reverse(),
    input: whole.input?.filter(isNeeded),
    initializer: [...(whole.initializer ?? []), ...(branch.initializer ?? [])].filter(isNeeded),
    output,
  };
}

/**
 * The decoder turns its largest matrix, the one that gives the logits, from bytes into floats
 * before it multiplies by it. Multiplying the bytes, as its other layers do, is far quicker.
 */
function keepLogitWeightsAsBytes(graph: Graph): void {
  const makerOf = (name = "") => graph.node?.find(({ output }) => output?.includes(name));
  const product = makerOf("logits");
  const [states = "", weights] = product?.input ?? [];
  const conversion = makerOf(weights);
  if (product?.opType !== "MatMul" || conversion?.opType !== "DequantizeLinear") throw unexpected();
  product.domain = RUNTIME_OPERATORS;
  product.opType = "DynamicQuantizeMatMul";
  product.input = [states, ...(conversion.input ?? [])];
  graph.node = graph.node?.filter((node) => node !== conversion);
}
