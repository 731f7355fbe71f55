-- No teacher, room or student is in two live lessons at once.
ALTER TABLE "bookings" ADD CONSTRAINT "no_double_booking" EXCLUDE USING gist ("resource_id" WITH =, "during" WITH &&);
