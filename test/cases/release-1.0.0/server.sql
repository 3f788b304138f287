-- Rows that release 1.0.0 wrote, at Alembic revision 0004. Never regenerate this file.
INSERT INTO public.businesses (id, name, logo_url, currency, language, time_zone, phone, address_text, lat, lng, trial_ends_at, plan_ends_at, storage_quota_mb, storage_used_bytes, sms_credits, media_policy, discount_limit_percent, last_order_number, version, sync_epoch, created_at) VALUES
	('22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'Moda Halı Yıkama', NULL, 'TRY', 'en', 'Europe/Istanbul', NULL, '', NULL, NULL, '2099-01-01 00:00:00+00', NULL, 50, 0, 1, 'block', 10, 1, 10, '888ae0ef-d6e3-46ad-bead-4ad2e526412c', '2027-01-10 23:52:15.529477+00');
INSERT INTO public.users (id, business_id, email, password_hash, display_name, role, active, created_at, version) VALUES
	('fa304faa-976e-4bc0-ad80-59b05b7773b9', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'kemal@example.com', '$2b$04$88ivay3go8r6.uusSVMRS.T51ePX3dMzrvSXRM/jRzlqyV.B8XC8W', 'Kemal Arslan', 'admin', true, '2027-01-10 23:52:15.541949+00', 1);
INSERT INTO public.customers (id, business_id, name, phone, second_phone, notes, search_text, balance, order_count, merged_into_id, erased_at, created_by_user_id, created_at, field_edits, version) VALUES
	('f3857f16-2c4b-4c73-9b5c-7364e671d48a', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'Ayşe Yılmaz', '+905320000001', NULL, '', 'ayse yilmaz 905320000001 05320000001', 190.00, 1, NULL, NULL, 'fa304faa-976e-4bc0-ad80-59b05b7773b9', '2027-01-10 23:52:15.583967+00', '{}', 10);
INSERT INTO public.addresses (id, business_id, customer_id, "position", label, text, neighbourhood, directions, lat, lng, is_approximate, archived, field_edits) VALUES
	('2c37909c-a43e-4cae-aa50-5cc507e34902', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'f3857f16-2c4b-4c73-9b5c-7364e671d48a', 0, 'Home', 'Moda Cd. 14/3', '', '', 40.9842, 29.0262, false, false, '{}');
INSERT INTO public.orders (id, business_id, number, customer_id, address_id, module, stage, pickup_date, appointment_time, delivery_date, driver_id, total, paid, tracking_token, notes, is_opening_balance, last_item_index, created_at, updated_at, field_edits, version) VALUES
	('8cf06a43-0509-4680-b504-ceb08c4ff072', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 1, 'f3857f16-2c4b-4c73-9b5c-7364e671d48a', '2c37909c-a43e-4cae-aa50-5cc507e34902', 'carpet', 'washing', '2027-01-07', NULL, NULL, 'fa304faa-976e-4bc0-ad80-59b05b7773b9', 290.00, 100.00, 'oZcPviKev4kCsSchvh2d5w', '', false, 1, '2027-01-10 23:52:15.64433+00', '2027-01-10 23:52:16.117372+00', '{}', 10);
INSERT INTO public.discounts (id, business_id, order_id, amount, note, by_user_id, at) VALUES
	('eb26b455-7802-4919-8d8e-78b28b0dffa4', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', '8cf06a43-0509-4680-b504-ceb08c4ff072', 10.00, '', 'fa304faa-976e-4bc0-ad80-59b05b7773b9', '2027-01-10 23:52:15.870659+00');
INSERT INTO public.ledger_balances (id, business_id, amount, last_handover_at, method, user_id, is_held, version) VALUES
	('29ef9df9-397f-4774-87ae-a9e0c2a90bfc', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 1059.00, NULL, 'cash', 'fa304faa-976e-4bc0-ad80-59b05b7773b9', false, 10);
INSERT INTO public.ledger_entries (id, business_id, operation_id, sequence_number, kind, amount, category, expected_amount, order_id, reversed_entry_id, note, by_user_id, at, method, user_id, is_held, version) VALUES
	('3e188daa-e86e-45dd-8fa0-6a11f1b8a4b8', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', '3e188daa-e86e-45dd-8fa0-6a11f1b8a4b8', 1, 'expense', -40.00, 'fuel', NULL, NULL, NULL, '', 'fa304faa-976e-4bc0-ad80-59b05b7773b9', '2027-01-10 23:52:15.870625+00', 'cash', 'fa304faa-976e-4bc0-ad80-59b05b7773b9', false, 7),
	('0f0d93ed-0038-44a7-8994-92a26599f991', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', '0f0d93ed-0038-44a7-8994-92a26599f991', 2, 'rejectedPayment', 999.00, NULL, NULL, '8cf06a43-0509-4680-b504-ceb08c4ff072', NULL, '', 'fa304faa-976e-4bc0-ad80-59b05b7773b9', '2027-01-10 23:52:15.944848+00', 'cash', 'fa304faa-976e-4bc0-ad80-59b05b7773b9', false, 9),
	('4a059447-e112-4ab2-9182-3519381b973b', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', '4a059447-e112-4ab2-9182-3519381b973b', 3, 'collection', 100.00, NULL, NULL, '8cf06a43-0509-4680-b504-ceb08c4ff072', NULL, '', 'fa304faa-976e-4bc0-ad80-59b05b7773b9', '2027-01-10 23:52:15.869389+00', 'cash', 'fa304faa-976e-4bc0-ad80-59b05b7773b9', false, 10);
INSERT INTO public.price_items (id, business_id, module, kind, pricing, unit_price, "position", active, version) VALUES
	('79dc79a0-6756-4884-8037-d066836e7b51', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'carpet', 'Machine-made', 'perM2', 85.00, 0, true, 1),
	('8a1c17d1-91f5-4b90-9219-7cf87538450f', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'carpet', 'Wool', 'perM2', 135.00, 1, true, 1),
	('5e014d3e-0842-43eb-bff2-2dfccabbd0dd', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'carpet', 'Shaggy', 'perM2', 110.00, 2, true, 1),
	('e5bddc73-a7fb-42e7-9ac8-588263c9c235', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'carpet', 'Hand-woven', 'perM2', 200.00, 3, true, 1),
	('3749d51d-4d1f-48c4-854c-0f2acb335a92', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'carpet', 'Runner', 'perM2', 85.00, 4, true, 1),
	('17384ff7-a8db-4d30-ada3-b66ef2818678', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'carpet', 'Kilim', 'perM2', 100.00, 5, true, 1),
	('75ef20b2-9996-4036-a9b5-f6152edcc26b', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'carpet', 'Roller blind', 'perM2', 100.00, 6, true, 1),
	('36e25d5c-15b7-45bb-9eba-4f25cb90e37a', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'carpet', 'Quilt', 'perPiece', 400.00, 7, true, 1),
	('7360ba85-fea4-4e3d-b77d-3342c24d3971', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'carpet', 'Blanket', 'perPiece', 300.00, 8, true, 1),
	('239a95a7-e43f-47b9-ab56-57fa7702112c', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'upholstery', 'Sofa set', 'perPiece', 2000.00, 9, true, 1),
	('e97462e5-cfce-4a9c-a17f-e161687c9046', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'upholstery', 'Corner sofa', 'perPiece', 1800.00, 10, true, 1),
	('1abecfc3-5041-403e-bb63-613a18d9ed48', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'upholstery', 'Sofa', 'perPiece', 750.00, 11, true, 1),
	('8384e5f4-07c2-4953-8a8b-1e6222289770', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'upholstery', 'Armchair', 'perPiece', 350.00, 12, true, 1),
	('1f3bbc6c-9267-4978-b510-40f20828c33a', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'upholstery', 'Chair', 'perPiece', 120.00, 13, true, 1),
	('ac81789f-e808-4121-aac6-140c7c8ff332', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'upholstery', 'Mattress', 'perPiece', 900.00, 14, true, 1);
INSERT INTO public.order_items (id, business_id, order_id, index, label_code, kind, price_item_id, pricing, unit_price, width_cm, length_cm, pieces, note, line_total, status, rack, field_edits) VALUES
	('2c7743bd-962d-4770-b165-17350c3a4e56', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', '8cf06a43-0509-4680-b504-ceb08c4ff072', 1, '1-1', 'Wool', NULL, 'perM2', 50.00, 200, 300, NULL, '', 300.00, 'received', '', '{}');
INSERT INTO public.notifications (id, business_id, user_id, order_id, kind, title, body, is_read, at, version) VALUES
	('84b670b7-88e9-4b5c-803d-56749533111f', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'fa304faa-976e-4bc0-ad80-59b05b7773b9', '8cf06a43-0509-4680-b504-ceb08c4ff072', 'driverAssigned', '{"en": "Order #1 is assigned to you", "tr": "Sipariş #1 size atandı"}', '{"en": "By Kemal Arslan", "tr": "Kemal Arslan tarafından"}', true, '2027-01-10 23:52:15.737194+00', 4),
	('93cdf6af-4d5f-4615-a65a-6a62e2f37cc3', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'fa304faa-976e-4bc0-ad80-59b05b7773b9', '8cf06a43-0509-4680-b504-ceb08c4ff072', 'stageChanged', '{"en": "Order #1 is in washing", "tr": "Sipariş #1 yıkamada"}', '{"en": "By Kemal Arslan", "tr": "Kemal Arslan tarafından"}', true, '2027-01-10 23:52:15.814284+00', 6);
INSERT INTO public.payments (id, business_id, order_id, customer_id, amount, method, card_ref, note, reversed_payment_id, by_user_id, at) VALUES
	('4a059447-e112-4ab2-9182-3519381b973b', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', '8cf06a43-0509-4680-b504-ceb08c4ff072', 'f3857f16-2c4b-4c73-9b5c-7364e671d48a', 100.00, 'cash', NULL, '', NULL, 'fa304faa-976e-4bc0-ad80-59b05b7773b9', '2027-01-10 23:52:15.869389+00');
INSERT INTO public.processed_mutations (user_id, id, business_id, error_code, error_message, created_at) VALUES
	('fa304faa-976e-4bc0-ad80-59b05b7773b9', '8746556d-1387-44df-9c59-c31e846a49b9', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', NULL, NULL, '2027-01-10 23:52:15.611656+00'),
	('fa304faa-976e-4bc0-ad80-59b05b7773b9', '0c95d7fb-90a2-4642-a331-71b4a2f1dfa9', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', NULL, NULL, '2027-01-10 23:52:15.746969+00'),
	('fa304faa-976e-4bc0-ad80-59b05b7773b9', '68844d0f-dd0d-4634-87e6-13b3b1e2b87d', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', NULL, NULL, '2027-01-10 23:52:15.816713+00'),
	('fa304faa-976e-4bc0-ad80-59b05b7773b9', 'fae4f215-8b3d-48b7-9d98-a0d9d7312ca9', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', NULL, NULL, '2027-01-10 23:52:15.898501+00'),
	('fa304faa-976e-4bc0-ad80-59b05b7773b9', '49cce788-ab97-4589-81e5-d372614bc181', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', NULL, NULL, '2027-01-10 23:52:15.935066+00'),
	('fa304faa-976e-4bc0-ad80-59b05b7773b9', '9fbbe5d9-375e-4e0f-8dda-5f0354c0f446', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 'amount_exceeds_balance', 'Amount exceeds balance: amount 999.00, balance 290.00', '2027-01-10 23:52:15.984278+00'),
	('fa304faa-976e-4bc0-ad80-59b05b7773b9', '8342632d-a7f6-4dd3-a394-3787be8fb489', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', NULL, NULL, '2027-01-10 23:52:16.129539+00');
INSERT INTO public.rejected_payments (id, business_id, order_id, amount, method, card_ref, note, error_code, by_user_id, at, resolution, version) VALUES
	('0f0d93ed-0038-44a7-8994-92a26599f991', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', '8cf06a43-0509-4680-b504-ceb08c4ff072', 999.00, 'cash', NULL, '', 'amount_exceeds_balance', 'fa304faa-976e-4bc0-ad80-59b05b7773b9', '2027-01-10 23:52:15.944848+00', NULL, 9);
INSERT INTO public.sms_credit_entries (id, business_id, sequence_number, reason, change, balance_after, order_number, at) VALUES
	('96aee899-c247-40aa-8d49-b7932f699135', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 1, 'orderAllowance', 2, 2, 1, '2027-01-10 23:52:15.677947+00'),
	('06be1f41-efd4-41a6-bfe8-50a56f521537', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', 2, 'message', -1, 1, 1, '2027-01-10 23:52:15.724738+00');
INSERT INTO public.sms_logs (id, business_id, order_id, template_type, by_user_id, "to", body, credit_count, status, failure, is_resent, at, due_at, is_attempted, expires_at) VALUES
	('902e20ad-974d-46a1-a48a-39be4128be01', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', '8cf06a43-0509-4680-b504-ceb08c4ff072', 'orderCreated', NULL, '+905320000001', 'Moda Halı Yıkama: order 1 is booked. https://kirkit.test/public/track/oZcPviKev4kCsSchvh2d5w', 1, 'sent', NULL, false, '2027-01-10 23:52:15.727816+00', NULL, true, '2027-01-11 23:52:15.64433+00');
INSERT INTO public.stage_events (id, business_id, order_id, sequence_number, from_stage, to_stage, by_user_id, at) VALUES
	('68844d0f-dd0d-4634-87e6-13b3b1e2b87d', '22c2c0f2-09b8-48f2-910b-170853fbfcc8', '8cf06a43-0509-4680-b504-ceb08c4ff072', 1, 'pickup', 'washing', 'fa304faa-976e-4bc0-ad80-59b05b7773b9', '2027-01-10 23:52:15.644365+00');
SELECT pg_catalog.setval('public.ledger_entries_sequence_number_seq', 3, true);
SELECT pg_catalog.setval('public.sms_credit_entries_sequence_number_seq', 2, true);
SELECT pg_catalog.setval('public.stage_events_sequence_number_seq', 1, true);
