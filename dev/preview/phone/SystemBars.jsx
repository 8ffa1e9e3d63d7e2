import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {format} from 'date-fns';
import {useSyncExternalStore} from 'react';

/** The status bar and the home indicator, drawn over the app's insets. */
export function SystemBars({controls}) {
  const {isOnline} = useSyncExternalStore(
    controls.subscribeToState,
    controls.getState,
  );
  const iconNames = isOnline ? ['signal', 'wifi'] : ['airplane'];
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span>{format(new Date(), 'HH:mm')}</span>
        {[...iconNames, 'battery'].map(name => (
          <MaterialDesignIcons
            key={name}
            name={name}
            size={16}
            color="inherit"
          />
        ))}
      </div>
      <div className="home-indicator" />
    </div>
  );
}
