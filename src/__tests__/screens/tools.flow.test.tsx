import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, sqliteDevice, startTrial } from '../support';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function press(...names) {
  for (const name of names) {
    const control = await screen.findByRole(/button|radio/, { name });
    await act(async () => fireEvent.press(control));
  }
}

async function fillGrid(prefix, ...rows) {
  for (const [row, cells] of rows.entries()) {
    for (const [column, text] of cells.split(' ').entries()) {
      await type(`${prefix} ${row + 1}, column ${column + 1}`, text);
    }
  }
}

const result = () => screen.getByTestId('result');

describe('the Tools list', () => {
  it('locks the four Pro tools, which lead to the Paywall', async () => {
    await launchApp({ url: '/tools' });
    expect(await screen.findAllByRole('button', { name: /Pro, locked/ })).toHaveLength(4);
    await press(/^Systems solver/);
    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
  });
});

describe('the advanced calculator', () => {
  it('works from the keypad, in degrees or radians', async () => {
    await launchApp({ url: '/tools/calculator' });
    await press('cos', 'Pi', 'Calculate');
    expect(result()).toHaveTextContent('Check parentheses');
    await press('Close parenthesis', 'Calculate');
    expect(result()).toHaveTextContent('0.998497149864');
    await press('Radians', 'Calculate');
    expect(result()).toHaveTextContent('−1');
    expect(await screen.findByRole('button', { name: '−1 (radians), cos(π)' })).toBeOnTheScreen();
  });

  it('keeps the newest 20 results across a restart, and no errors', async () => {
    await launchApp({ url: '/tools/calculator' });
    const expression = await screen.findByLabelText('Expression');
    for (const text of [...Array.from({ length: 22 }, (_, n) => `${n}+100`), '1/0+100']) {
      fireEvent.changeText(expression, text);
      await act(async () => fireEvent(expression, 'submitEditing'));
    }
    expect(result()).toHaveTextContent('Cannot divide by zero');
    await screen.findByText('21+100');
    await launchApp({ url: '/tools/calculator' });
    const past = await screen.findAllByText(/\+100$/);
    expect(past).toHaveLength(20);
    expect(past[0]).toHaveTextContent('21+100');
  });

  it('shows the answer, and says so, when history cannot be saved', async () => {
    await launchApp({ url: '/tools/calculator' });
    await type('Expression', '0.1+0.2');
    void sqliteDevice.fail({ matching: /INSERT INTO calc_history/ });
    await press('Calculate');
    expect(result()).toHaveTextContent('0.3');
    expect(await screen.findByText(/could not be added to your history/)).toBeOnTheScreen();
  });
});

describe('the forms', () => {
  it('asks what "1,000" means, and keeps what was typed', async () => {
    await launchApp({ url: '/tools/fraction' });
    await type('Decimal', '1,000');
    await press('Calculate');
    expect(screen.getByText(/Did you mean 1000 or 1\.000/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Decimal')).toHaveDisplayValue('1,000');
  });

  it('marks an irrational root as rounded', async () => {
    await launchApp({ url: '/tools/equation' });
    await type('Equation', '(2x−1)(x²−2)=0');
    await press('Solve');
    expect(result()).toHaveTextContent(/x ≈ −1\.41421356237.*x = 1\/2.*x ≈ 1\.41421356237/);
  });

  it('checks a topic calculator’s fields, on a keyboard with a minus and a slash', async () => {
    await launchApp({ url: '/topic/pythagorean-theorem/calculator' });
    await type('One shorter side, a', '−3');
    await type('Other shorter side, b', '1');
    await press('Calculate');
    expect(screen.getByText('Must be greater than 0')).toBeOnTheScreen();
    await type('One shorter side, a', '3/4');
    await press('Calculate');
    expect(result()).toHaveTextContent('1.25');
    expect(screen.getByLabelText('One shorter side, a').props.keyboardType).toMatch(
      /numbers-and-punctuation|visible-password/
    );
  });
});

describe('with Pro', () => {
  beforeEach(startTrial);

  it('solves a 3×3 system, and names a cell that is not a number', async () => {
    await launchApp({ url: '/tools/systems' });
    await press('3×3');
    await fillGrid('Row', '1 1 1 6', '1 1 two 9', '1 2 1 8');
    await press('Solve');
    expect(result()).toHaveTextContent(/^Row 2, column 3: Enter a number/);
    await type('Row 2, column 3', '2');
    await press('2×2', '3×3', 'Solve');
    expect(result()).toHaveTextContent('x = 1y = 2z = 3');
  });

  it('adds and multiplies a matrix that has no inverse', async () => {
    await launchApp({ url: '/tools/matrix' });
    await fillGrid('A, row', '0.1 0.2 0.3', '0.4 0.5 0.6', '0.7 0.8 0.9');
    await fillGrid('B, row', '0 10 0', '10 0 0', '0 0 10');
    await press('Calculate');
    expect(screen.getByText('Matrix is not invertible')).toBeOnTheScreen();
    expect(screen.getByLabelText('A + B')).toHaveTextContent(/^1\/1051\/53\/10/);
    expect(screen.getByLabelText('A × B')).toHaveTextContent('213546879');
  });

  it('plots the functions that it can read, and explains the other', async () => {
    await launchApp({ url: '/tools/graph' });
    const graph = await screen.findByLabelText('Graph, x from −10 to 10');
    fireEvent(graph, 'layout', { nativeEvent: { layout: { width: 360, height: 400 } } });
    await type('Function 1', 'x²');
    await type('Function 2', 'sin(x');
    await type('Function 3', 'y = 1/x');
    expect(await screen.findByText('Check parentheses')).toBeOnTheScreen();
    expect(screen.getAllByTestId('curve')).toHaveLength(2);
    await press('Zoom out');
    expect(screen.getByLabelText('Graph, x from −20 to 20')).toBeOnTheScreen();
  });
});
