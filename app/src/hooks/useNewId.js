import { useState } from 'react';
import { v4 as newId } from 'uuid';

/** The id of what a form will create. It stays the same across tries, so a repeat creates nothing new. */
export const useNewId = () => useState(() => newId())[0];
