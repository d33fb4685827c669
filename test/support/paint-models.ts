import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MODEL_FILES } from '@lotlap/imaging/cutout';
import proto from 'onnx-proto';
import { prepared } from './prepared.ts';

const { ModelProto, TensorProto } = proto.onnx;
const { FLOAT } = TensorProto.DataType;

const picture = (name: string, channels: number) => ({
  name,
  type: {
    tensorType: {
      elemType: FLOAT,
      shape: {
        dim: [{ dimValue: 1 }, { dimValue: channels }, { dimParam: 'height' }, { dimParam: 'width' }],
      },
    },
  },
});

/** One-layer models that find the sample car by its red paint. For tests in which the cut-out's quality does not matter. */
export const paintModels = () =>
  prepared('paint-models', ['test/support/paint-models.ts'], async (folder) => {
    const outputs = ['a', 'b', 'c', 'd'];
    const graph = {
      name: 'paint',
      input: [picture('photo', 3)],
      output: outputs.map((name) => picture(name, 1)),
      initializer: [
        { name: 'weights', dataType: FLOAT, dims: [1, 3, 1, 1], floatData: [60, -60, 0] },
        { name: 'bias', dataType: FLOAT, dims: [1], floatData: [-5] },
      ],
      node: [
        { opType: 'Conv', input: ['photo', 'weights', 'bias'], output: ['redness'] },
        ...outputs.map((name) => ({ opType: 'Sigmoid', input: ['redness'], output: [name] })),
      ],
    };
    const model = ModelProto.encode({ irVersion: 7, opsetImport: [{ version: 13 }], graph }).finish();
    for (const file of MODEL_FILES) await writeFile(join(folder, file), model);
  });
