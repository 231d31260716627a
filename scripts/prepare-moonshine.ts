// Rearranges Moonshine's published files for our runtime. Their weights are not changed.
import { readFile, writeFile } from "node:fs/promises";
import proto from "onnx-proto";
import { convolveAsPictures, FLOATS, type Graph } from "../apps/server/src/speech/onnx-graph";

type Model = proto.onnx.ModelProto;

const { ModelProto } = proto.onnx;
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

/** Nearly half of the encoder's time would go on its convolutions. */
export async function prepareEncoder(source: string, target: string): Promise<void> {
  const model = await readModel(source);
  const { graph } = model;
  if (!graph?.node) throw unexpected();
  convolveAsPictures(
    graph,
    graph.node.filter(({ opType }) => opType === "Conv"),
  );
  await writeModel(target, model);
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
  turnKeysOnce(attention, decoder);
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

/** The decoder transposes the audio's keys at every step, though they never change. */
function turnKeysOnce(attention: Graph, decoder: Graph): void {
  for (const key of attention.output?.filter(({ name }) => name?.endsWith(".key")) ?? []) {
    const made = key.name ?? "";
    const cached = made.replace("present", "past_key_values");
    const given = decoder.input?.find(({ name }) => name === cached);
    const [turn, ...otherUses] = decoder.node?.filter(({ input }) => input?.includes(cached)) ?? [];
    if (!given || turn?.opType !== "Transpose" || otherUses.length > 0) throw unexpected();
    const { opType, attribute } = turn;
    attention.node?.push({ opType, attribute, input: [made], output: [`${made}.turned`] });
    Object.assign(key, { name: `${made}.turned`, type: FLOATS });
    Object.assign(given, { name: `${cached}.turned`, type: FLOATS });
    Object.assign(turn, { opType: "Identity", attribute: [], input: [given.name] });
  }
}
