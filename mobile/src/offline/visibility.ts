/** An account sees its own rows and the anonymous ones, and never another account's. */
export const IS_VISIBLE_TO_USER = '(user_id IS NULL OR user_id = ?)';
