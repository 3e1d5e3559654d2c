import { NumberInput } from './NumberInput.js';
import { OptionInput } from './OptionInput.js';
import { SignatureInput } from './SignatureInput.js';
import { MAX_PHOTOS_PER_ITEM } from '../../domain/limits.js';
import { PhotoInput } from '../photos/PhotoInput.js';
import { TextField } from '../ui/index.js';

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** The control for an item's type. `onChange` receives the changed fields of the draft answer. */
export function AnswerInput({ item, answer, onChange, onBlur, isPreview }) {
  const { label } = item;
  const valueProps = { value: answer?.value, onChange: (value) => onChange({ value }) };

  switch (item.type) {
    case 'bool':
      return <OptionInput isRow label={label} options={YES_NO_OPTIONS} {...valueProps} />;
    case 'choice': {
      const options = item.options.map((option) => ({ value: option, label: option }));
      return <OptionInput label={label} options={options} {...valueProps} />;
    }
    case 'number':
      return <NumberInput item={item} onBlur={onBlur} {...valueProps} />;
    case 'signature':
      return <SignatureInput item={item} {...valueProps} />;
    case 'photo':
      return (
        <PhotoInput
          title={label}
          photoKeys={answer?.photoKeys ?? []}
          maxCount={MAX_PHOTOS_PER_ITEM}
          isDisabled={isPreview}
          onChange={(photoKeys) => onChange({ photoKeys })}
        />
      );
    default:
      return (
        <TextField
          isLabelHidden
          multiline
          label={label}
          placeholder="Your answer"
          value={valueProps.value}
          onChangeText={valueProps.onChange}
          onBlur={onBlur}
        />
      );
  }
}
