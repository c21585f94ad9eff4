import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Sheet } from '../../../components/common/Sheet';
import { SheetPage } from '../../../components/common/SheetPage';

/** A button that offers actions, the result of useProjectActions, in a sheet. */
export function ProjectMenu({ project, actions }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const chosenActionRef = useRef(null);

  // An action may open a dialog, so it waits until the sheet has closed.
  function handleClose() {
    const runAction = chosenActionRef.current;
    chosenActionRef.current = null;
    setIsOpen(false);
    runAction?.();
  }

  const getRowProps = (name, runAction) => ({
    title: t(`projects.${name}.action`),
    label: t(`projects.${name}.action`),
    subtitle: t(`projects.${name}.description`),
    trailing: null,
    onPress: () => {
      chosenActionRef.current = runAction;
      setIsOpen(false);
    },
  });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('projects.detail.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={handleClose}>
        <SheetPage title={t('projects.detail.title')}>
          <RowGroup>
            {project.status === 'open' ? (
              <ListRow
                icon={Archive}
                {...getRowProps('close', actions.requestClose)}
              />
            ) : (
              <ListRow
                icon={ArchiveRestore}
                {...getRowProps('reopen', actions.reopen)}
              />
            )}
            <ListRow
              icon={Trash2}
              tone="danger"
              titleColor="danger"
              {...getRowProps('delete', actions.requestDelete)}
            />
          </RowGroup>
        </SheetPage>
      </Sheet>
    </>
  );
}
