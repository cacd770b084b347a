import { useState } from 'react';
import { Sheet } from '../../../shared/components';
import { useIncomingLink } from '../../../shared/hooks/useIncomingLink';
import { HealthRationale } from './HealthRationale';

const RATIONALE_LINK_PATTERN = /^tercet:\/\/health-rationale/;

/** Shows the rationale when Health Connect asks for it, which it can do on any screen. */
export function HealthRationaleLink() {
  const [isOpen, setIsOpen] = useState(false);
  useIncomingLink(RATIONALE_LINK_PATTERN, () => setIsOpen(true));

  if (!isOpen) return null;
  return (
    <Sheet title="How Tercet uses health data" onClose={() => setIsOpen(false)}>
      <HealthRationale />
    </Sheet>
  );
}
