import {FormTextField, Text} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';

/** A question and the field for its answer. Remaining props go to the FormTextField. */
export function PromptField({prompt, ...fieldProps}) {
  useAnnouncement(prompt);
  return (
    <>
      <Text role="heading" variant="title">
        {prompt}
      </Text>
      <FormTextField hideLabel multiline {...fieldProps} />
    </>
  );
}
