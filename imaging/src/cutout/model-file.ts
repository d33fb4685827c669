import { readFile } from 'node:fs/promises';
import proto from 'onnx-proto';

/** Throws if the file is truncated or is not an ONNX model. */
export async function readModel(path: string) {
  const model = proto.onnx.ModelProto.decode(await readFile(path));
  if (!model.graph) throw new Error('the model has no graph');
  return model;
}
