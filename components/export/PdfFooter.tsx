import {View} from 'react-native';
import type {CreateFile} from '../../redux/actions/reportActions';
import {useLocalization} from '../../redux/hooks/hooks';
import {Button} from '../common/Button';
import {FileDown, Share2} from '../common/icons';
import {layout} from '../common/layout';
import {ScreenFooter} from '../common/Screen';
import {TaskProgress} from './TaskProgress';
import {useExport} from './useExport';

export function PdfFooter({createPdf}: {createPdf: CreateFile}) {
  const {t} = useLocalization();
  const {exportFile, progressRatio} = useExport();
  return (
    <ScreenFooter>
      <TaskProgress ratio={progressRatio} />
      <View style={layout.buttonRow}>
        <Button
          variant="secondary"
          icon={FileDown}
          label={t('common.exportPdf')}
          onPress={() => exportFile(createPdf, 'saveFile')}
          style={layout.rowButton}
        />
        <Button
          icon={Share2}
          label={t('common.share')}
          onPress={() => exportFile(createPdf, 'shareFile')}
          style={layout.rowButton}
        />
      </View>
    </ScreenFooter>
  );
}
