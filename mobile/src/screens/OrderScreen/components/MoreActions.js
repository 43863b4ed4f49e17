import { useState } from 'react';
import { describeAction } from '../../../components/orders/actions';
import { IconButton, Panel, Row, Sheet } from '../../../components/ui';
import { useOnline } from '../../../state/network';
import { toastFailure } from '../../../state/toasts';

export function MoreActions({ order, actions, onStart }) {
  const online = useOnline();
  const [visible, setVisible] = useState(false);
  if (actions.length === 0) return null;

  function choose(action) {
    setVisible(false);
    onStart(action, order).catch((error) =>
      toastFailure(error, () => choose(action)),
    );
  }

  return (
    <>
      <IconButton
        variant="outlined"
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setVisible(true)}
      />
      <Sheet
        visible={visible}
        title="More actions"
        onClose={() => setVisible(false)}
      >
        <Panel flush>
          {actions.map((action) => {
            const { label, icon } = describeAction(action, order);
            return (
              <Row
                key={action}
                icon={icon}
                title={label}
                disabled={!online}
                onPress={() => choose(action)}
              />
            );
          })}
        </Panel>
      </Sheet>
    </>
  );
}
