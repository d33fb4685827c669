export const MODELS = {
  /** U²-Netp. Its fourth output finds a car as well as its first, and needs under half of the network. */
  finder: {
    file: 'u2netp.onnx',
    output: 3,
    mean: [123.7, 116.3, 103.5],
    spread: [58.4, 57.1, 57.4],
    anySize: false,
  },
  /** IS-Net. */
  cutter: {
    file: 'isnet-general-use.onnx',
    output: 0,
    mean: [128, 128, 128],
    spread: [256, 256, 256],
    anySize: true,
  },
};
export type ModelName = keyof typeof MODELS;
