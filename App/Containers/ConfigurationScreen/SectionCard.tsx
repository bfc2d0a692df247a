import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../Components/Card';
import { CollapsibleContent } from '../../Components/CollapsibleContent';
import type { IconName } from '../../Components/Icon';
import type { ConfigSection } from '../../Models/DeviceConfig';
import { useStyles } from './ConfigurationScreenStyle';
import { SaveActions } from './Save/SaveActions';
import { SaveResult } from './Save/SaveResult';
import { SectionHeader } from './SectionHeader';

interface SectionCardProps {
  section: ConfigSection;
  icon: IconName;
  /** The section's fields. */
  children: ReactNode;
}

export function SectionCard({ section, icon, children }: SectionCardProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SectionHeader
          section={section}
          icon={icon}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      <CollapsibleContent isExpanded={isExpanded}>
        <View style={styles.form}>
          {children}
          <SaveResult section={section} />
          <SaveActions section={section} />
        </View>
      </CollapsibleContent>
    </Card>
  );
}
