// Writes a TensorFlow Lite file with no schema compiler. The numbers and field order are those of its schema.fbs.
import { Builder } from 'flatbuffers';
import { INPUT_SHAPE } from '@/models/lamps/modelInput';

const OPERATORS = {
  conv: { code: 3, optionsType: 1 },
  dense: { code: 9, optionsType: 8 },
  softmax: { code: 25, optionsType: 9 },
};
const SCHEMA_VERSION = 3;
const FLOAT32 = 0;
const SAME_PADDING = 0;
const [LINEAR, RELU] = [0, 1];

// A field is a Builder method and its value.
const int8 = value => ['addFieldInt8', value];
const int32 = value => ['addFieldInt32', value];
const float32 = value => ['addFieldFloat32', value];
const offset = value => ['addFieldOffset', value];

function graphOf(layers) {
  const tensors = [{ shape: INPUT_SHAPE }];
  const operators = [];
  function append(kind, constants, shape, options) {
    const inputs = [tensors.length - 1];
    for (const tensor of constants) {
      inputs.push(
        tensors.push({ shape: tensor.shape, values: tensor.dataSync() }) - 1,
      );
    }
    operators.push({
      kind,
      inputs,
      output: tensors.push({ shape }) - 1,
      options,
    });
  }

  for (const layer of layers) {
    const { weights, bias, stride } = layer;
    if (stride) {
      const side = tensors.at(-1).shape[1] / stride;
      append(
        'conv',
        [weights.transpose([3, 0, 1, 2]), bias],
        [1, side, side, bias.size],
        [int8(SAME_PADDING), int32(stride), int32(stride), int8(RELU)],
      );
    } else {
      append(
        'dense',
        [weights.transpose(), bias],
        [1, bias.size],
        [int8(layer === layers.at(-1) ? LINEAR : RELU)],
      );
    }
  }
  append('softmax', [], tensors.at(-1).shape, [float32(1)]);
  return { tensors, operators };
}

export function tfliteFile(layers) {
  const { tensors, operators } = graphOf(layers);
  const builder = new Builder();

  function table(...fields) {
    builder.startObject(fields.length);
    fields.forEach(([add, value], slot) => builder[add](slot, value, 0));
    return builder.endObject();
  }
  function vector(items, add, itemSize = 4, alignment = 4) {
    builder.startVector(itemSize, items.length, alignment);
    items.toReversed().forEach(item => builder[add](item));
    return offset(builder.endVector());
  }
  const ints = values => vector(values, 'addInt32');
  const tables = offsets => vector(offsets, 'addOffset');
  const floats = values =>
    vector(new Uint8Array(Float32Array.from(values).buffer), 'addInt8', 1, 16);
  const text = value => offset(builder.createString(value));

  // Buffer 0 stays empty, so tensor n has buffer n + 1.
  const buffers = [{}, ...tensors].map(({ values }) =>
    values ? table(floats(values)) : table(),
  );
  const subgraph = table(
    tables(
      tensors.map(({ shape }, index) =>
        table(
          ints(shape),
          int8(FLOAT32),
          int32(index + 1),
          text(`tensor${index}`),
        ),
      ),
    ),
    ints([0]),
    ints([tensors.length - 1]),
    tables(
      operators.map(({ kind, inputs, output, options }) =>
        table(
          int32(Object.keys(OPERATORS).indexOf(kind)),
          ints(inputs),
          ints([output]),
          int8(OPERATORS[kind].optionsType),
          offset(table(...options)),
        ),
      ),
    ),
  );
  const codes = Object.values(OPERATORS).map(({ code }) =>
    table(int8(code), offset(0), int32(1), int32(code)),
  );
  builder.finish(
    table(
      int32(SCHEMA_VERSION),
      tables(codes),
      tables([subgraph]),
      text('Dashboard lamps'),
      tables(buffers),
    ),
    'TFL3',
  );
  return builder.asUint8Array();
}
