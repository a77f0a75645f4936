import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A ListRow that is one of several choices. */
export const RadioRow = ({ isSelected, ...props }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    hasChevron={false}
    left={
      <Icon
        name={isSelected ? 'check-circle' : 'circle'}
        size={20}
        tone={isSelected ? 'primary' : 'secondary'}
      />
    }
    {...props}
  />
);
