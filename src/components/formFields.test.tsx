import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { renderComponent } from '../../test/renderComponent';
import { advanceTime, pressControl } from '../../test/userActions';
import { Button } from './Button';
import { MultiSelectField } from './form/MultiSelectField';
import { SelectField } from './form/SelectField';
import { SwitchField } from './form/SwitchField';
import { TextField } from './form/TextField';

describe('form fields', () => {
  const schema = z.object({
    mtu: z.string().regex(/^\d+$/, 'Enter a number').transform(Number),
    vlanId: z.number().nullable(),
    memberNames: z.array(z.string()),
    isEnabled: z.boolean(),
  });
  const portOptions = Array.from({ length: 48 }, (_, index) => `Ethernet1/${index + 1}`).map((name) => ({
    value: name,
    label: name,
  }));
  const onSubmit = jest.fn();

  function FormExample() {
    const { control, handleSubmit } = useForm({
      resolver: zodResolver(schema),
      defaultValues: { mtu: '1500', vlanId: 10, memberNames: [], isEnabled: false },
    });
    return (
      <>
        <TextField control={control} name="mtu" label="MTU" keyboard="number" />
        <SelectField
          control={control}
          name="vlanId"
          label="VLAN"
          noneValue={null}
          options={[{ value: 10, label: 'USERS' }]}
        />
        <MultiSelectField control={control} name="memberNames" label="Members" options={portOptions} />
        <SwitchField control={control} name="isEnabled" label="Enabled" />
        <Button label="Save" onPress={handleSubmit(onSubmit)} />
      </>
    );
  }

  async function submitForm() {
    await pressControl('button', 'Save');
    return onSubmit.mock.lastCall?.[0];
  }

  beforeEach(() => renderComponent(<FormExample />));

  it('submits typed text as the schema transforms it', async () => {
    fireEvent.changeText(screen.getByLabelText('MTU'), '9216');
    expect(await submitForm()).toMatchObject({ mtu: 9216 });
  });

  it('shows a validation error at the field', async () => {
    fireEvent.changeText(screen.getByLabelText('MTU'), 'jumbo');
    await submitForm();
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  });

  it('stores noneValue when None is chosen', async () => {
    await pressControl('button', 'VLAN');
    await pressControl('radio', 'None');
    expect(await submitForm()).toMatchObject({ vlanId: null });
  });

  it('selects an interface found by its short name', async () => {
    await pressControl('button', 'Members');
    fireEvent.changeText(screen.getByRole('searchbox'), 'eth1/47');
    await advanceTime(200);
    await pressControl('checkbox', 'Ethernet1/47');
    await pressControl('button', 'Done');
    expect(await submitForm()).toMatchObject({ memberNames: ['Ethernet1/47'] });
  });

  it('stores the state of a switch', async () => {
    fireEvent(screen.getByRole('switch', { name: 'Enabled' }), 'valueChange', true);
    expect(await submitForm()).toMatchObject({ isEnabled: true });
  });
});
