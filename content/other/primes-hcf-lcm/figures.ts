import { figure, tree } from '@figures';

const prime = (label: number) => ({ label, tone: 'blue' as const, children: [] });

export default {
  main: figure(
    'A factor tree. 60 splits into 6 and 10. Then 6 splits into the primes 2 and 3, and 10 into the primes 2 and 5.',
    tree(
      { grow: 'down' },
      {
        label: 60,
        children: [
          { label: 6, children: [prime(2), prime(3)] },
          { label: 10, children: [prime(2), prime(5)] },
        ],
      }
    )
  ),
};
