import Laptop from 'lucide-react-native/icons/laptop';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { IconTile, ListRow, RowGroup } from '../../components/ui';
import { LinkField } from './LinkField';
import type { LinkForm } from './useLinkForm';

interface Props {
  form: LinkForm;
}

export function DirectPanel({ form }: Props) {
  return (
    <>
      <LinkField
        form={form}
        label="File URL"
        placeholder="https://host/model.gguf"
      />
      <RowGroup>
        <ListRow
          title="Checked first"
          subtitle="The GGUF header is read before the rest is downloaded. An interrupted download can continue."
          leading={<IconTile icon={ShieldCheck} />}
        />
        <ListRow
          title="From your own computer"
          subtitle="Serve the file on your local network, as in 192.168.1.20:8000/model.gguf."
          leading={<IconTile icon={Laptop} />}
        />
      </RowGroup>
    </>
  );
}
