import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { ApiError } from '../src/api/ApiError';
import { uploadPhoto } from '../src/api/media';
import {
  Form,
  MoneyField,
  PhotosField,
  settlePhotos,
  TextField,
  useAppForm,
} from '../src/components/form';
import { Button } from '../src/components/ui';
import { pickPhotos } from '../src/services/photos';
import { dropDraft, readDraft } from '../src/state/drafts';

jest.mock('../src/api/media');
jest.mock('../src/services/photos');

function Listing({ onSave }) {
  const form = useAppForm({
    draftKey: 'listing',
    defaultValues: { title: '', price: null, photos: [] },
  });
  return (
    <Form form={form}>
      <TextField name="title" label="Title" rules={{ required: true }} />
      <MoneyField
        name="price"
        label="Price"
        currency="EUR"
        rules={{ minimum: 100 }}
      />
      <PhotosField name="photos" label="Photos" />
      <Button label="Save" onPress={form.submit(onSave)} />
    </Form>
  );
}

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function tap(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

afterEach(() => dropDraft('listing'));

test('wrong fields say why, and nothing is saved', async () => {
  const onSave = jest.fn();
  render(<Listing onSave={onSave} />);
  type('Price', 'five');
  await tap('Save');
  await screen.findByText('Fill this in.');
  await screen.findByText('Enter an amount such as 12.00.');
  type('Price', '0,50');
  await screen.findByText('Enter at least €1.00.');
  expect(onSave).not.toHaveBeenCalled();
});

test('an ambiguous price is echoed as it was read', async () => {
  render(<Listing onSave={jest.fn()} />);
  type('Price', '1,200');
  await screen.findByText('€1,200.00');
  fireEvent(screen.getByLabelText('Price'), 'blur');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1200.00');
});

test("the server's error stands under its field, and the draft stays until a save succeeds", async () => {
  const refusal = new ApiError('Refused.', {
    status: 400,
    problem: { errors: { title: 'This kind of cot is unsafe.' } },
  });
  const onSave = jest.fn().mockRejectedValueOnce(refusal);
  render(<Listing onSave={onSave} />);
  type('Title', 'Drop-side crib');
  await tap('Save');
  await screen.findByText('This kind of cot is unsafe.');

  screen.unmount();
  render(<Listing onSave={onSave} />);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Drop-side crib');
  type('Title', 'Travel cot');
  await tap('Save');
  await waitFor(() => expect(readDraft('listing')).toBeUndefined());
});

test('a second tap does nothing while the first is working', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Pay" onPress={onPress} />);
  await tap('Pay');
  await tap('Pay');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a failed photo can be retried, and photos are saved in the chosen order', async () => {
  pickPhotos.mockResolvedValue([
    { id: 'a', uri: 'file:///a.jpg' },
    { id: 'b', uri: 'file:///b.jpg' },
  ]);
  uploadPhoto
    .mockRejectedValueOnce(new ApiError('No answer.', {}))
    .mockResolvedValueOnce('/media/b')
    .mockResolvedValueOnce('/media/a');
  let saved;
  render(
    <Listing
      onSave={async ({ photos }) => (saved = await settlePhotos(photos))}
    />,
  );
  type('Title', 'Travel cot');
  await tap('Add photos');
  await tap('Retry photo 1');
  await tap('Photo 2: move or remove');
  await tap('Make it the cover');
  await tap('Save');
  await waitFor(() =>
    expect(saved).toEqual({ urls: ['/media/b', '/media/a'], failed: [] }),
  );
  expect(uploadPhoto).toHaveBeenCalledTimes(3);
});
