import { StyleSheet } from 'react-native';

import { Banner } from './Banner.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { Columns, useHasColumns } from './Columns.js';
import { DetailPage } from './DetailPage.js';
import { Section } from './Section.js';
import { Stack } from './Stack.js';

/**
 * A page for one short form, whose fields are `children`. The submit button is below the fields
 * when the page has columns, and otherwise in the footer.
 *
 * @param {object} props
 * @param {string} props.heading The heading of the form's card.
 * @param {{errors: object, isSubmitting: boolean}} props.formState From react-hook-form.
 * @param {import('react').ReactNode} [props.notices] Shown above the form.
 * @param {import('react').ReactNode} props.aside Shown beside the form, or below it without columns.
 */
export function FormPage({
  title,
  heading,
  formState: { errors, isSubmitting },
  submitLabel,
  onSubmit,
  notices,
  aside,
  children,
}) {
  const hasColumns = useHasColumns();
  const errorBanner = errors.root && <Banner tone="danger" message={errors.root.message} />;
  const submitButton = (
    <Button
      label={submitLabel}
      shouldGrowOnPhone
      isLoading={isSubmitting}
      onPress={onSubmit}
      style={hasColumns && styles.wideButton}
    />
  );

  return (
    <DetailPage
      title={title}
      width="wide"
      footer={!hasColumns && submitButton}
      footerNote={errorBanner}
    >
      {notices}
      <Columns>
        <Section title={heading}>
          <Card>
            <Stack gap="lg">
              {children}
              {hasColumns && errorBanner}
              {hasColumns && submitButton}
            </Stack>
          </Card>
        </Section>
        {aside}
      </Columns>
    </DetailPage>
  );
}

const styles = StyleSheet.create({ wideButton: { alignSelf: 'flex-end' } });
