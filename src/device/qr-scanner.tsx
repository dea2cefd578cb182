import { CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export { useCameraPermissions } from 'expo-camera';

interface Props {
  torch: boolean;
  onScan: (text: string) => void;
  onFailure: () => void;
}

export function QrScanner({ torch, onScan, onFailure }: Props): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onFailure}
    />
  );
}
