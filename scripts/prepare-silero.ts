// Silero's published graph takes one frame a call, and most of a call's time goes on choosing among
// its branches. This writes its 16 kHz layers as a plain graph that takes many frames, a row for each.
import { readFile, writeFile } from "node:fs/promises";
import proto from "onnx-proto";
import { FLOATS, integersNamed, overRows, type Layer } from "../apps/server/src/speech/onnx-graph";

const { AttributeProto, ModelProto } = proto.onnx;
const { INT, INTS, STRING } = AttributeProto.AttributeType;
const HIDDEN_SIZE = 128;
/** The file has PyTorch's order of an LSTM's four gates. This is ONNX's. */
const GATE_ORDER = [0, 3, 1, 2];

const unexpected = () => new Error("Silero's file is not the one that this was written for");

function layer(
  opType: string,
  input: string,
  output: string,
  ...attribute: proto.onnx.IAttributeProto[]
): Layer {
  return { opType, input: input.split(" "), output: output.split(" "), attribute };
}

export async function prepareDetector(source: string, target: string): Promise<void> {
  const { irVersion, opsetImport, graph: whole } = ModelProto.decode(await readFile(source));
  const choice = whole?.node?.find(({ opType }) => opType === "If");
  const published = choice?.attribute?.find(({ name }) => name === "then_branch")?.g?.node ?? [];
  const initializer = [
    integersNamed("mirrored", [0, 0, 0, 0, 0, 0, 0, 64]),
    integersNamed("sequence", [-1, 1, HIDDEN_SIZE]),
  ];

  function constant(ending: string) {
    const tensor = published.find(({ output }) => output?.[0]?.endsWith(ending))?.attribute?.[0]?.t;
    if (!tensor?.rawData || !tensor.dims) throw unexpected();
    return { dataType: tensor.dataType, dims: tensor.dims, rawData: tensor.rawData };
  }

  const convolutions = published.filter(({ opType }) => opType === "Conv");
  /** The next of the published convolutions. */
  function convolve(from: string, to: string): Layer {
    const original = convolutions.shift();
    const [, ...weights] = original?.input ?? [];
    for (const name of weights) {
      const tensor = constant(name);
      const dims = tensor.dims.length > 1 ? tensor.dims.toSpliced(2, 0, 1) : tensor.dims;
      initializer.push({ ...tensor, name, dims });
    }
    return overRows({ ...original, input: [from, ...weights], output: [to] });
  }

  function addGates(name: string, dims: number[], ...endings: string[]): void {
    const tensors = endings.map(constant);
    const gates = tensors.flatMap(({ rawData }) => {
      const size = rawData.length / GATE_ORDER.length;
      return GATE_ORDER.map((gate) => rawData.subarray(gate * size, (gate + 1) * size));
    });
    initializer.push({ ...tensors[0], name, dims, rawData: Buffer.concat(gates) });
  }
  addGates("ofInput", [1, 4 * HIDDEN_SIZE, HIDDEN_SIZE], "rnn.weight_ih");
  addGates("ofHidden", [1, 4 * HIDDEN_SIZE, HIDDEN_SIZE], "rnn.weight_hh");
  addGates("biases", [1, 8 * HIDDEN_SIZE], "rnn.bias_ih", "rnn.bias_hh");

  const node = [
    layer("Pad", "windows mirrored", "padded", {
      name: "mode",
      type: STRING,
      s: Buffer.from("reflect"),
    }),
    convolve("padded", "spectrum"),
    layer("Mul", "spectrum spectrum", "squares"),
    layer("Split", "squares", "real imaginary", { name: "axis", type: INT, i: 1 }),
    layer("Add", "real imaginary", "power"),
    layer("Sqrt", "power", "features0"),
    ...[0, 1, 2, 3].flatMap((at) => [
      convolve(`features${at}`, `sums${at}`),
      layer("Relu", `sums${at}`, `features${at + 1}`),
    ]),
    layer("Transpose", "features4", "byFrame", { name: "perm", type: INTS, ints: [0, 2, 1, 3] }),
    layer("Reshape", "byFrame sequence", "steps"),
    layer("LSTM", "steps ofInput ofHidden biases  hidden cell", "states nextHidden nextCell", {
      name: "hidden_size",
      type: INT,
      i: HIDDEN_SIZE,
    }),
    layer("Relu", "states", "active"),
    layer("Transpose", "active", "byChannel", { name: "perm", type: INTS, ints: [1, 3, 0, 2] }),
    convolve("byChannel", "logOdds"),
    layer("Sigmoid", "logOdds", "speech"),
  ];
  const ends = (...names: string[]) => names.map((name) => ({ name, type: FLOATS }));
  const [input, output] = [
    ends("windows", "hidden", "cell"),
    ends("speech", "nextHidden", "nextCell"),
  ];
  const graph = { name: "detector", node, initializer, input, output };
  await writeFile(target, ModelProto.encode({ irVersion, opsetImport, graph }).finish());
}
