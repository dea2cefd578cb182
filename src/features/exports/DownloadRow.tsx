import { useState, type ReactNode } from 'react';
import { useOnline } from '@/api/use-online';
import { Row } from '@/components/Row';
import { DownloadSheet, type DownloadChoice } from './DownloadSheet';
import { useDownload } from './use-download';

/** A card's row that starts one download, and shows it in a sheet. */
export function DownloadRow(choice: DownloadChoice): ReactNode {
  const [visible, setVisible] = useState(false);
  const download = useDownload();
  const online = useOnline();
  return (
    <>
      <Row
        icon={choice.icon}
        iconTone="primary"
        title={choice.title}
        subtitle={choice.hint}
        onPress={() => {
          setVisible(true);
          if (online) void download.start(choice);
        }}
      />
      <DownloadSheet
        visible={visible}
        title={choice.title}
        choices={[choice]}
        download={download}
        onClose={() => setVisible(false)}
      />
    </>
  );
}
