import { mailedCodeSchema } from './mailedCode';

test.each(['012345', ' 012 345\n', '012-345', '０１２３４５'])(
  'reads %j as 012345',
  text => {
    expect(mailedCodeSchema.parse(text)).toBe('012345');
  },
);

test.each(['', '12345', '1234567', '12345a'])('refuses %j', text => {
  expect(mailedCodeSchema.safeParse(text).success).toBe(false);
});
