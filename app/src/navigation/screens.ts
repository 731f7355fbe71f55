// Each screen, exported under its route's name.

// Access

// Homes and reports

// Calendar and lesson editor

// Lessons and make-ups

// Groups and planning

// Plans

// Charges and payments

// Messages

// Card payment

// Documents

// Students

// Institution
export {};
