import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useLocale } from '@/contexts/language';
import type { Passage } from '@/lang/help';
import { space } from '@/theme';

export function Question({ title, body }: Passage): ReactNode {
  const locale = useLocale();
  const [expanded, setExpanded] = useState(false);
  return (
    <Card>
      <View>
        <Row title={title[locale]} expanded={expanded} onPress={() => setExpanded(!expanded)} />
        {expanded && (
          <Text variant="detail" tone="neutral" style={styles.answer}>
            {body[locale]}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { padding: space.lg, paddingTop: 0 } });
