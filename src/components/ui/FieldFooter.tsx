import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {Row} from './Layout';

const COUNTER_THRESHOLD = 0.8;

interface FieldFooterProps {
  errorMessage?: string;
  length: number;
  maxLength?: number;
}

/** A field's error, and its counter once the text nears the limit. */
export function FieldFooter({
  errorMessage,
  length,
  maxLength = Infinity,
}: FieldFooterProps): ReactElement | null {
  const isCounterVisible = length >= maxLength * COUNTER_THRESHOLD;
  if (!errorMessage && !isCounterVisible) return null;
  return (
    <Row>
      <AppText
        role={errorMessage ? 'alert' : undefined}
        variant="detail"
        color="error"
        style={{flex: 1}}
      >
        {errorMessage}
      </AppText>
      {isCounterVisible && (
        <AppText variant="captionStrong" color={length > maxLength ? 'error' : 'textTertiary'}>
          {length.toLocaleString('en-US')} / {maxLength.toLocaleString('en-US')}
        </AppText>
      )}
    </Row>
  );
}
