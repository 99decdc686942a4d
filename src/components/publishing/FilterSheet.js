import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '../common/Button';
import Row from '../common/Row';
import Sheet from '../common/Sheet';

const FilterForm = ({ schema, blank, Fields, filters, onApply, onClear, onClose }) => {
  const eachField = (valueOf) =>
    Object.fromEntries(Object.keys(blank).map((name) => [name, valueOf(name)]));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: eachField((name) => filters[name] ?? blank[name]),
  });

  const apply = form.handleSubmit((values) => {
    onClose();
    onApply(eachField((name) => values[name] ?? undefined));
  });

  const clear = () => {
    onClose();
    onClear();
  };

  return (
    <>
      <Fields form={form} filters={filters} />
      <Row>
        <Button title="Clear" variant="secondary" onPress={clear} />
        <Button title="Show results" grow onPress={() => apply()} />
      </Row>
    </>
  );
};

const FilterSheet = ({ isOpen, onClose, ...form }) => (
  <Sheet title="Filters" isOpen={isOpen} onClose={onClose}>
    <FilterForm onClose={onClose} {...form} />
  </Sheet>
);

export default FilterSheet;
