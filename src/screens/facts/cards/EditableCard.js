import {ContactCard} from './ContactCard';
import {FactListCard} from './FactListCard';
import {OtherLinesCard} from './OtherLinesCard';

export function EditableCard({card, editor, banner}) {
  switch (card.type) {
    case 'profile':
      return <ContactCard card={card} banner={banner} onEdit={() => editor.editHeading(card)} />;
    case 'otherLines':
      return <OtherLinesCard card={card} editor={editor} />;
    default:
      return <FactListCard card={card} editor={editor} banner={banner} />;
  }
}
