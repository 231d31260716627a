// For rearranging a model's graph, so that the runtime computes the same thing sooner.
import proto from "onnx-proto";

export type Graph = proto.onnx.IGraphProto;
export type Layer = proto.onnx.INodeProto;

const { TensorProto } = proto.onnx;

/** The type of a tensor of any shape. */
export const FLOATS = { tensorType: { elemType: TensorProto.DataType.FLOAT } };

export const integersNamed = (name: string, int64Data: number[]): proto.onnx.ITensorProto => ({
  name,
  dataType: TensorProto.DataType.INT64,
  dims: [int64Data.length],
  int64Data,
});

const ROW_AXIS = "row";

function withRowAxis(setting: proto.onnx.IAttributeProto): proto.onnx.IAttributeProto {
  const { name, type, ints } = setting;
  if (!ints?.length) return setting;
  return { name, type, ints: ints.flatMap((value) => [name === "pads" ? 0 : 1, value]) };
}

/** A convolution over time, as one over each row of a picture. */
export const overRows = ({ opType, attribute, input, output }: Layer): Layer => ({
  opType,
  attribute: attribute?.map(withRowAxis),
  input,
  output,
});

/**
 * The runtime's quick code for convolutions takes only pictures, and constant weights. So the audio
 * passes through each of these layers as a picture that is one row high.
 */
export function convolveAsPictures(graph: Graph, convolutions: Layer[]): void {
  graph.initializer?.push(integersNamed(ROW_AXIS, [2]));
  graph.node = graph.node?.flatMap((layer) => {
    if (!convolutions.includes(layer)) return [layer];
    const [signal = "", weights = "", ...bias] = layer.input ?? [];
    const [result = ""] = layer.output ?? [];
    const [picture, kernel, row] = [`${result}/picture`, `${result}/kernel`, `${result}/row`];
    return [
      { opType: "Unsqueeze", input: [signal, ROW_AXIS], output: [picture] },
      { opType: "Unsqueeze", input: [weights, ROW_AXIS], output: [kernel] },
      overRows({ ...layer, input: [picture, kernel, ...bias], output: [row] }),
      { opType: "Squeeze", input: [row, ROW_AXIS], output: [result] },
    ];
  });
}
