import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import proto, { type onnx as Onnx } from 'onnx-proto';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Plane, Rgb } from '../raster/picture.ts';
import { readModel } from './model-file.ts';
import { type ModelName, MODELS } from './models.ts';

const { ModelProto, TensorProto } = proto.onnx;

function keepOnlyOutput(graph: Onnx.GraphProto, index: number) {
  graph.output = [graph.output[index]!];
  const makers = new Map(graph.node.flatMap((node) => node.output!.map((name) => [name, node])));
  const needed = new Set([graph.output[0]!.name!]);
  for (const name of needed) makers.get(name)?.input!.forEach((input) => needed.add(input));
  graph.node = graph.node.filter((node) => node.output!.some((name) => needed.has(name)));
  graph.initializer = graph.initializer.filter(({ name }) => needed.has(name!));
}

/** IS-Net is exported for 1024 × 1024, but each Resize only doubles, so any multiple of 64 can work. */
function allowAnySize(graph: Onnx.GraphProto) {
  graph.valueInfo = [];
  for (const end of [graph.input[0]!, graph.output[0]!]) {
    end.type!.tensorType!.shape!.dim!.splice(2, 2, { dimParam: 'height' }, { dimParam: 'width' });
  }
  graph.initializer.push({
    name: 'twice',
    dataType: TensorProto.DataType.FLOAT,
    dims: [4],
    floatData: [1, 1, 2, 2],
  });
  for (const node of graph.node) if (node.opType === 'Resize') node.input = [node.input![0]!, '', 'twice'];
}

async function load(path: string, name: ModelName) {
  const model = await readModel(path);
  const graph = model.graph as Onnx.GraphProto;
  if (MODELS[name].anySize) allowAnySize(graph);
  keepOnlyOutput(graph, MODELS[name].output);
  return InferenceSession.create(ModelProto.encode(model).finish(), {
    intraOpNumThreads: Math.min(availableParallelism(), 8),
    logSeverityLevel: 3,
    // A memory plan is kept for each input size, and those add up to hundreds of megabytes.
    enableMemPattern: false,
    // Threads that spin between layers would take the cores from the frames being decoded beside them.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
}

const sessions = new Map<string, InferenceSession>();

/** For each pixel, the model's belief from 0 to 1 that it belongs to the picture's subject. */
export async function segment(
  modelsDir: string,
  name: ModelName,
  { data, width, height }: Rgb,
): Promise<Plane<Float32Array>> {
  const { file, mean, spread } = MODELS[name];
  const path = join(modelsDir, file);
  const session = sessions.get(path) ?? (await load(path, name));
  sessions.set(path, session);

  const area = width * height;
  const input = new Float32Array(3 * area);
  for (let c = 0; c < 3; c++) {
    for (let i = 0; i < area; i++) input[c * area + i] = (data[i * 3 + c]! - mean[c]!) / spread[c]!;
  }
  const outputs = await session.run({ [session.inputNames[0]!]: new Tensor(input, [1, 3, height, width]) });
  return { data: outputs[session.outputNames[0]!]!.data as Float32Array, width, height };
}
