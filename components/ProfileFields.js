import FormField from './FormField';

/** The fields of a form on `profileInput`. */
export default function ProfileFields({ form }) {
  return (
    <>
      <FormField
        form={form}
        name="name"
        next="email"
        label="Your name"
        hint="Deliveries show only your first name."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        optional
        form={form}
        name="email"
        label="E-mail"
        hint="We send your invoices here."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
