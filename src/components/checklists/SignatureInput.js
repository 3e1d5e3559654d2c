import { useState } from 'react';

import { SignatureImage } from './SignatureImage.js';
import { SignaturePad } from './SignaturePad.js';
import { createStyles } from '../../theme/index.js';
import { Button, Icon, Inline, Sheet, Text, Touchable } from '../ui/index.js';

/** The pad opens in a sheet, so that scrolling the checklist never draws on it. */
export function SignatureInput({ item, value, onChange }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Touchable
        aria-label={`${value ? 'Change signature' : 'Sign'}: ${item.label}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, !value && styles.empty]}
      >
        {value ? (
          <SignatureImage path={value} label="Signature" style={styles.signature} />
        ) : (
          <Inline>
            <Icon name="edit-3" size={18} color="accent" />
            <Text weight="semibold" color="accent">
              Sign
            </Text>
          </Inline>
        )}
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={item.label}
        subtitle="Sign above the line"
        footer={
          <>
            <Button shouldGrow label="Clear" variant="secondary" onPress={() => onChange(null)} />
            <Button shouldGrow label="Done" onPress={closeSheet} />
          </>
        }
      >
        <SignaturePad path={value ?? ''} onChange={onChange} />
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 72,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.caption },
  signature: { maxWidth: 260 },
}));
