-- A device database that release 1.0.0 wrote against server.sql, with a queued mutation of each type.
-- The first queued payment reached the server, but its response was lost. Never regenerate this file.
BEGIN TRANSACTION;
CREATE TABLE card_charges (id TEXT PRIMARY KEY, json TEXT NOT NULL, is_interrupted INTEGER NOT NULL DEFAULT 0);
CREATE TABLE customer_index (
    id TEXT PRIMARY KEY,
    search_text TEXT NOT NULL,
    is_listed INTEGER NOT NULL,
    address_search_text TEXT NOT NULL,
    neighbourhood TEXT,
    lat REAL,
    lng REAL
  );
INSERT INTO "customer_index" VALUES('f3857f16-2c4b-4c73-9b5c-7364e671d48a','ayse yilmaz 905320000001 05320000001',1,' ayse yilmaz moda cd 14 3',NULL,NULL,NULL);
INSERT INTO "customer_index" VALUES('954ba235-4625-4994-ad9f-a55025a67f6b','ismail kaya 905320000002 05320000002',1,' ismail kaya moda cd 14 3 ismail kaya moda cd 14 3',NULL,NULL,NULL);
CREATE TABLE device (id TEXT NOT NULL);
INSERT INTO "device" VALUES('739425574961cbf5c8c35981de4f952e');
CREATE TABLE media_capture_target (json TEXT NOT NULL);
CREATE TABLE media_uploads (id TEXT PRIMARY KEY, json TEXT NOT NULL);
INSERT INTO "media_uploads" VALUES('de4287f8-e265-4e7b-a078-e9cd11830cdd','{"id":"de4287f8-e265-4e7b-a078-e9cd11830cdd","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","itemId":null,"phase":"before","kind":"photo","capturedAt":"2027-01-10T23:52:20.086Z","durationSeconds":null,"fileName":"de4287f8-e265-4e7b-a078-e9cd11830cdd.jpg","previewFileName":"de4287f8-e265-4e7b-a078-e9cd11830cdd.jpg","needsCompression":false,"errorCode":null}');
CREATE TABLE mutations (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    payload TEXT NOT NULL,
    occurred_at TEXT NOT NULL,
    collection TEXT NOT NULL,
    record_id TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('queued', 'acknowledged', 'rejected', 'failed')),
    error_code TEXT,
    failure_count INTEGER NOT NULL DEFAULT 0
  );
INSERT INTO "mutations" VALUES(1,'9fbbe5d9-375e-4e0f-8dda-5f0354c0f446','payment.create','{"id":"0f0d93ed-0038-44a7-8994-92a26599f991","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","amount":"999.00","method":"cash"}','2027-01-10T23:52:15.939049+00:00','orders','8cf06a43-0509-4680-b504-ceb08c4ff072','rejected','amount_exceeds_balance',0);
INSERT INTO "mutations" VALUES(2,'8342632d-a7f6-4dd3-a394-3787be8fb489','payment.create','{"id":"4a059447-e112-4ab2-9182-3519381b973b","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","amount":"100.00","method":"cash"}','2027-01-10T23:52:15.864575+00:00','orders','8cf06a43-0509-4680-b504-ceb08c4ff072','queued',NULL,0);
INSERT INTO "mutations" VALUES(3,'6fd71cbf-6dbf-4e11-94ac-959cd8fc50c9','customer.create','{"id":"954ba235-4625-4994-ad9f-a55025a67f6b","name":"İsmail Kaya","phone":"+905320000002","addresses":[{"id":"54970b7e-c43b-4522-883c-ae4e9661be6d","label":"Home","text":"Moda Cd. 14/3","lat":40.9842,"lng":29.0262}]}','2027-01-10T23:52:16.132629+00:00','customers','954ba235-4625-4994-ad9f-a55025a67f6b','queued',NULL,0);
INSERT INTO "mutations" VALUES(4,'4b28da38-3b42-422c-800d-fe803e348b18','customer.update','{"id":"954ba235-4625-4994-ad9f-a55025a67f6b","notes":"Ring twice"}','2027-01-10T23:52:16.133174+00:00','customers','954ba235-4625-4994-ad9f-a55025a67f6b','queued',NULL,0);
INSERT INTO "mutations" VALUES(5,'8b3cac40-b277-4cf9-ab5e-f626b933739e','address.create','{"id":"5afb8d73-c116-4979-8d9c-8af11b88e368","label":"Work","text":"Moda Cd. 14/3","lat":40.9842,"lng":29.0262,"customerId":"954ba235-4625-4994-ad9f-a55025a67f6b"}','2027-01-10T23:52:16.133194+00:00','customers','954ba235-4625-4994-ad9f-a55025a67f6b','queued',NULL,0);
INSERT INTO "mutations" VALUES(6,'27f7a567-fa61-4f4c-ba8e-bcd419f00344','address.update','{"id":"5afb8d73-c116-4979-8d9c-8af11b88e368","customerId":"954ba235-4625-4994-ad9f-a55025a67f6b","directions":"Third floor"}','2027-01-10T23:52:16.133211+00:00','customers','954ba235-4625-4994-ad9f-a55025a67f6b','queued',NULL,0);
INSERT INTO "mutations" VALUES(7,'397b8bf8-a210-409f-9b57-2fbad59dedf1','order.create','{"id":"66829f4e-d388-4ceb-a3ab-287a72e6164e","customerId":"954ba235-4625-4994-ad9f-a55025a67f6b","addressId":"54970b7e-c43b-4522-883c-ae4e9661be6d","module":"carpet","pickupDate":"2027-01-07","trackingToken":"Z_bPGQnzZ03vZLeIKIVGpw","items":[{"id":"a82eed9f-7fcf-4490-b0fc-6f68e2a5af04","kind":"Wool","pricing":"perM2","unitPrice":"50.00","widthCm":200,"lengthCm":300,"pieces":null}],"driverId":"fa304faa-976e-4bc0-ad80-59b05b7773b9"}','2027-01-10T23:52:16.132720+00:00','orders','66829f4e-d388-4ceb-a3ab-287a72e6164e','queued',NULL,0);
INSERT INTO "mutations" VALUES(8,'0ac7429c-0b84-4670-9a57-c1e6d843ab32','order.update','{"id":"66829f4e-d388-4ceb-a3ab-287a72e6164e","notes":"Wine stain"}','2027-01-10T23:52:16.133226+00:00','orders','66829f4e-d388-4ceb-a3ab-287a72e6164e','queued',NULL,0);
INSERT INTO "mutations" VALUES(9,'8cb7b481-c175-4fcf-bb70-71cfd0ba445d','item.create','{"id":"40774f7a-6d71-469b-a694-b6e45fb0a149","kind":"Wool","pricing":"perM2","unitPrice":"50.00","widthCm":200,"lengthCm":300,"pieces":null,"orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e"}','2027-01-10T23:52:16.133244+00:00','orders','66829f4e-d388-4ceb-a3ab-287a72e6164e','queued',NULL,0);
INSERT INTO "mutations" VALUES(10,'9b167272-b965-4cd0-9aaf-c3162cd6e9a8','item.update','{"id":"a82eed9f-7fcf-4490-b0fc-6f68e2a5af04","orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e","widthCm":100,"lengthCm":300}','2027-01-10T23:52:16.133262+00:00','orders','66829f4e-d388-4ceb-a3ab-287a72e6164e','queued',NULL,0);
INSERT INTO "mutations" VALUES(11,'e54eb444-6d9e-47e9-8348-ea89c3a9b742','item.remove','{"id":"40774f7a-6d71-469b-a694-b6e45fb0a149","orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e"}','2027-01-10T23:52:16.133278+00:00','orders','66829f4e-d388-4ceb-a3ab-287a72e6164e','queued',NULL,0);
INSERT INTO "mutations" VALUES(12,'ebccf43c-3ca3-4c6f-b659-9650d16eae6e','route.create','{"id":"78c7501c-cf86-48a3-97eb-031c682b457d","driverId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","date":"2027-01-11","type":"pickup","stops":[{"orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e","kind":"pickup"}],"distanceM":0,"durationS":0}','2027-01-10T23:52:16.133137+00:00','routes','78c7501c-cf86-48a3-97eb-031c682b457d','queued',NULL,0);
INSERT INTO "mutations" VALUES(13,'4f7bec87-5d80-4333-a56a-e37a4f13459c','route.reorder','{"id":"78c7501c-cf86-48a3-97eb-031c682b457d","stopOrderIds":["66829f4e-d388-4ceb-a3ab-287a72e6164e"],"distanceM":900,"durationS":180}','2027-01-10T23:52:16.133295+00:00','routes','78c7501c-cf86-48a3-97eb-031c682b457d','queued',NULL,0);
INSERT INTO "mutations" VALUES(14,'572bfea2-e9ba-43d6-a500-5f07731f0f1a','route.change_state','{"id":"78c7501c-cf86-48a3-97eb-031c682b457d","state":"running"}','2027-01-10T23:52:16.133312+00:00','routes','78c7501c-cf86-48a3-97eb-031c682b457d','queued',NULL,0);
INSERT INTO "mutations" VALUES(15,'b6f1f95c-235e-4f12-91b3-d815314f2b41','route.acknowledge','{"id":"78c7501c-cf86-48a3-97eb-031c682b457d","orderIds":["66829f4e-d388-4ceb-a3ab-287a72e6164e"]}','2027-01-10T23:52:16.133328+00:00','routes','78c7501c-cf86-48a3-97eb-031c682b457d','queued',NULL,0);
INSERT INTO "mutations" VALUES(16,'e5027dc3-4b34-4d1c-bba2-f64bdb4b5446','payment.create','{"id":"0a672f30-64f4-437b-8db2-6dd9b146887a","orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e","amount":"50.00","method":"cash"}','2027-01-10T23:52:16.133359+00:00','orders','66829f4e-d388-4ceb-a3ab-287a72e6164e','queued',NULL,0);
INSERT INTO "mutations" VALUES(17,'9f11a1b6-9d7b-4165-b307-780f6b1c0ba2','discount.create','{"id":"19ddd30a-0b16-43bd-9aca-47d343442d2d","orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e","amount":"5.00"}','2027-01-10T23:52:16.133386+00:00','orders','66829f4e-d388-4ceb-a3ab-287a72e6164e','queued',NULL,0);
INSERT INTO "mutations" VALUES(18,'9d3b3a27-c846-4003-b0a3-62b19be45ea9','order.change_stage','{"orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e","to":"washing","from":"pickup"}','2027-01-10T23:52:16.133405+00:00','orders','66829f4e-d388-4ceb-a3ab-287a72e6164e','queued',NULL,0);
INSERT INTO "mutations" VALUES(19,'bc3248cd-77de-419c-b239-ad1f1b6de000','route.resolve_stop','{"id":"78c7501c-cf86-48a3-97eb-031c682b457d","orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e","status":"done"}','2027-01-10T23:52:16.133424+00:00','routes','78c7501c-cf86-48a3-97eb-031c682b457d','queued',NULL,0);
INSERT INTO "mutations" VALUES(20,'bca5c825-5e71-4585-b806-3339366624c9','expense.create','{"id":"6ca725fb-9518-46dc-8150-2c2beacc5434","amount":"20.00","category":"fuel"}','2027-01-10T23:52:16.133453+00:00','ledgerEntries','6ca725fb-9518-46dc-8150-2c2beacc5434','queued',NULL,0);
CREATE TABLE notification_index (
    id TEXT PRIMARY KEY,
    order_id TEXT NOT NULL,
    is_read INTEGER NOT NULL,
    at_ms INTEGER NOT NULL
  );
INSERT INTO "notification_index" VALUES('84b670b7-88e9-4b5c-803d-56749533111f','8cf06a43-0509-4680-b504-ceb08c4ff072',1,1799625135737);
INSERT INTO "notification_index" VALUES('93cdf6af-4d5f-4615-a65a-6a62e2f37cc3','8cf06a43-0509-4680-b504-ceb08c4ff072',1,1799625135814);
CREATE TABLE order_index (
    id TEXT PRIMARY KEY,
    customer_id TEXT NOT NULL,
    number INTEGER,
    tracking_token TEXT NOT NULL,
    item_codes TEXT NOT NULL,
    module TEXT NOT NULL,
    stage TEXT NOT NULL,
    driver_id TEXT,
    due_date TEXT,
    is_ready INTEGER NOT NULL,
    is_to_return INTEGER NOT NULL,
    is_opening_balance INTEGER NOT NULL,
    pending_balance_kurus INTEGER NOT NULL,
    created_at_ms INTEGER NOT NULL
  );
INSERT INTO "order_index" VALUES('8cf06a43-0509-4680-b504-ceb08c4ff072','f3857f16-2c4b-4c73-9b5c-7364e671d48a',1,'oZcPviKev4kCsSchvh2d5w','2c7743','carpet','washing','fa304faa-976e-4bc0-ad80-59b05b7773b9',NULL,0,0,0,-10000,1799625135644);
INSERT INTO "order_index" VALUES('66829f4e-d388-4ceb-a3ab-287a72e6164e','954ba235-4625-4994-ad9f-a55025a67f6b',NULL,'Z_bPGQnzZ03vZLeIKIVGpw','a82eed','carpet','washing','fa304faa-976e-4bc0-ad80-59b05b7773b9',NULL,0,0,0,9500,1799625136132);
CREATE TABLE print_jobs (id INTEGER PRIMARY KEY AUTOINCREMENT, request TEXT NOT NULL, failure TEXT);
INSERT INTO "print_jobs" VALUES(1,'{"kind":"receipt","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072"}',NULL);
CREATE TABLE records (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    server_json TEXT,
    visible_json TEXT,
    sync_state TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  );
INSERT INTO "records" VALUES('users','fa304faa-976e-4bc0-ad80-59b05b7773b9','{"id":"fa304faa-976e-4bc0-ad80-59b05b7773b9","businessId":"22c2c0f2-09b8-48f2-910b-170853fbfcc8","email":"kemal@example.com","displayName":"Kemal Arslan","role":"admin","active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','79dc79a0-6756-4884-8037-d066836e7b51','{"id":"79dc79a0-6756-4884-8037-d066836e7b51","module":"carpet","kind":"Machine-made","pricing":"perM2","unitPrice":"85.00","position":0,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','8a1c17d1-91f5-4b90-9219-7cf87538450f','{"id":"8a1c17d1-91f5-4b90-9219-7cf87538450f","module":"carpet","kind":"Wool","pricing":"perM2","unitPrice":"135.00","position":1,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','5e014d3e-0842-43eb-bff2-2dfccabbd0dd','{"id":"5e014d3e-0842-43eb-bff2-2dfccabbd0dd","module":"carpet","kind":"Shaggy","pricing":"perM2","unitPrice":"110.00","position":2,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','e5bddc73-a7fb-42e7-9ac8-588263c9c235','{"id":"e5bddc73-a7fb-42e7-9ac8-588263c9c235","module":"carpet","kind":"Hand-woven","pricing":"perM2","unitPrice":"200.00","position":3,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','3749d51d-4d1f-48c4-854c-0f2acb335a92','{"id":"3749d51d-4d1f-48c4-854c-0f2acb335a92","module":"carpet","kind":"Runner","pricing":"perM2","unitPrice":"85.00","position":4,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','17384ff7-a8db-4d30-ada3-b66ef2818678','{"id":"17384ff7-a8db-4d30-ada3-b66ef2818678","module":"carpet","kind":"Kilim","pricing":"perM2","unitPrice":"100.00","position":5,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','75ef20b2-9996-4036-a9b5-f6152edcc26b','{"id":"75ef20b2-9996-4036-a9b5-f6152edcc26b","module":"carpet","kind":"Roller blind","pricing":"perM2","unitPrice":"100.00","position":6,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','36e25d5c-15b7-45bb-9eba-4f25cb90e37a','{"id":"36e25d5c-15b7-45bb-9eba-4f25cb90e37a","module":"carpet","kind":"Quilt","pricing":"perPiece","unitPrice":"400.00","position":7,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','7360ba85-fea4-4e3d-b77d-3342c24d3971','{"id":"7360ba85-fea4-4e3d-b77d-3342c24d3971","module":"carpet","kind":"Blanket","pricing":"perPiece","unitPrice":"300.00","position":8,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','239a95a7-e43f-47b9-ab56-57fa7702112c','{"id":"239a95a7-e43f-47b9-ab56-57fa7702112c","module":"upholstery","kind":"Sofa set","pricing":"perPiece","unitPrice":"2000.00","position":9,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','e97462e5-cfce-4a9c-a17f-e161687c9046','{"id":"e97462e5-cfce-4a9c-a17f-e161687c9046","module":"upholstery","kind":"Corner sofa","pricing":"perPiece","unitPrice":"1800.00","position":10,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','1abecfc3-5041-403e-bb63-613a18d9ed48','{"id":"1abecfc3-5041-403e-bb63-613a18d9ed48","module":"upholstery","kind":"Sofa","pricing":"perPiece","unitPrice":"750.00","position":11,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','8384e5f4-07c2-4953-8a8b-1e6222289770','{"id":"8384e5f4-07c2-4953-8a8b-1e6222289770","module":"upholstery","kind":"Armchair","pricing":"perPiece","unitPrice":"350.00","position":12,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','1f3bbc6c-9267-4978-b510-40f20828c33a','{"id":"1f3bbc6c-9267-4978-b510-40f20828c33a","module":"upholstery","kind":"Chair","pricing":"perPiece","unitPrice":"120.00","position":13,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('priceItems','ac81789f-e808-4121-aac6-140c7c8ff332','{"id":"ac81789f-e808-4121-aac6-140c7c8ff332","module":"upholstery","kind":"Mattress","pricing":"perPiece","unitPrice":"900.00","position":14,"active":true,"version":1}',NULL,'synced');
INSERT INTO "records" VALUES('customers','f3857f16-2c4b-4c73-9b5c-7364e671d48a','{"id":"f3857f16-2c4b-4c73-9b5c-7364e671d48a","businessId":"22c2c0f2-09b8-48f2-910b-170853fbfcc8","name":"Ayşe Yılmaz","phone":"+905320000001","secondPhone":null,"notes":"","createdAt":"2027-01-10T23:52:15.583967Z","balance":"290.00","orderCount":1,"mergedIntoId":null,"erasedAt":null,"addresses":[{"id":"2c37909c-a43e-4cae-aa50-5cc507e34902","customerId":"f3857f16-2c4b-4c73-9b5c-7364e671d48a","label":"Home","text":"Moda Cd. 14/3","neighbourhood":"","directions":"","lat":40.9842,"lng":29.0262,"isApproximate":false,"archived":false}],"version":8}',NULL,'synced');
INSERT INTO "records" VALUES('notifications','84b670b7-88e9-4b5c-803d-56749533111f','{"id":"84b670b7-88e9-4b5c-803d-56749533111f","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","kind":"driverAssigned","title":{"en":"Order #1 is assigned to you","tr":"Sipariş #1 size atandı"},"body":{"en":"By Kemal Arslan","tr":"Kemal Arslan tarafından"},"isRead":true,"at":"2027-01-10T23:52:15.737194Z","version":4}',NULL,'synced');
INSERT INTO "records" VALUES('notifications','93cdf6af-4d5f-4615-a65a-6a62e2f37cc3','{"id":"93cdf6af-4d5f-4615-a65a-6a62e2f37cc3","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","kind":"stageChanged","title":{"en":"Order #1 is in washing","tr":"Sipariş #1 yıkamada"},"body":{"en":"By Kemal Arslan","tr":"Kemal Arslan tarafından"},"isRead":true,"at":"2027-01-10T23:52:15.814284Z","version":6}',NULL,'synced');
INSERT INTO "records" VALUES('ledgerEntries','3e188daa-e86e-45dd-8fa0-6a11f1b8a4b8','{"id":"3e188daa-e86e-45dd-8fa0-6a11f1b8a4b8","kind":"expense","amount":"-40.00","method":"cash","userId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","isHeld":false,"category":"fuel","expectedAmount":null,"orderId":null,"reversedEntryId":null,"note":"","byUserId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","at":"2027-01-10T23:52:15.870625Z","version":7}',NULL,'synced');
INSERT INTO "records" VALUES('ledgerEntries','0f0d93ed-0038-44a7-8994-92a26599f991','{"id":"0f0d93ed-0038-44a7-8994-92a26599f991","kind":"rejectedPayment","amount":"999.00","method":"cash","userId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","isHeld":false,"category":null,"expectedAmount":null,"orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","reversedEntryId":null,"note":"","byUserId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","at":"2027-01-10T23:52:15.944848Z","version":9}',NULL,'synced');
INSERT INTO "records" VALUES('orders','8cf06a43-0509-4680-b504-ceb08c4ff072','{"id":"8cf06a43-0509-4680-b504-ceb08c4ff072","businessId":"22c2c0f2-09b8-48f2-910b-170853fbfcc8","number":1,"customerId":"f3857f16-2c4b-4c73-9b5c-7364e671d48a","addressId":"2c37909c-a43e-4cae-aa50-5cc507e34902","module":"carpet","stage":"washing","pickupDate":"2027-01-07","appointmentTime":null,"deliveryDate":null,"driverId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","total":"290.00","paid":"0.00","balance":"290.00","trackingToken":"oZcPviKev4kCsSchvh2d5w","notes":"","isOpeningBalance":false,"createdAt":"2027-01-10T23:52:15.644330Z","updatedAt":"2027-01-10T23:52:15.925522Z","version":8,"items":[{"id":"2c7743bd-962d-4770-b165-17350c3a4e56","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","index":1,"labelCode":"1-1","kind":"Wool","priceItemId":null,"pricing":"perM2","unitPrice":"50.00","widthCm":200,"lengthCm":300,"pieces":null,"note":"","lineTotal":"300.00","status":"received","rack":""}],"stageEvents":[{"id":"68844d0f-dd0d-4634-87e6-13b3b1e2b87d","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","from":"pickup","to":"washing","byUserId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","at":"2027-01-10T23:52:15.644365Z"}],"payments":[],"discounts":[{"id":"eb26b455-7802-4919-8d8e-78b28b0dffa4","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","amount":"10.00","note":"","byUserId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","at":"2027-01-10T23:52:15.870659Z"}],"media":[],"smsLogs":[{"id":"902e20ad-974d-46a1-a48a-39be4128be01","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","templateType":"orderCreated","byUserId":null,"to":"+905320000001","body":"Moda Halı Yıkama: order 1 is booked. https://kirkit.test/public/track/oZcPviKev4kCsSchvh2d5w","creditCount":1,"status":"sent","failure":null,"isResent":false,"at":"2027-01-10T23:52:15.727816Z"}]}','{"id":"8cf06a43-0509-4680-b504-ceb08c4ff072","businessId":"22c2c0f2-09b8-48f2-910b-170853fbfcc8","number":1,"customerId":"f3857f16-2c4b-4c73-9b5c-7364e671d48a","addressId":"2c37909c-a43e-4cae-aa50-5cc507e34902","module":"carpet","stage":"washing","pickupDate":"2027-01-07","appointmentTime":null,"deliveryDate":null,"driverId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","total":"290.00","paid":"100.00","balance":"190.00","trackingToken":"oZcPviKev4kCsSchvh2d5w","notes":"","isOpeningBalance":false,"createdAt":"2027-01-10T23:52:15.644330Z","updatedAt":"2027-01-10T23:52:15.925522Z","version":8,"items":[{"id":"2c7743bd-962d-4770-b165-17350c3a4e56","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","index":1,"labelCode":"1-1","kind":"Wool","priceItemId":null,"pricing":"perM2","unitPrice":"50.00","widthCm":200,"lengthCm":300,"pieces":null,"note":"","lineTotal":"300.00","status":"received","rack":""}],"stageEvents":[{"id":"68844d0f-dd0d-4634-87e6-13b3b1e2b87d","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","from":"pickup","to":"washing","byUserId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","at":"2027-01-10T23:52:15.644365Z"}],"payments":[{"customerId":"f3857f16-2c4b-4c73-9b5c-7364e671d48a","cardRef":null,"note":"","reversedPaymentId":null,"byUserId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","at":"2027-01-10T23:52:15.864575+00:00","id":"4a059447-e112-4ab2-9182-3519381b973b","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","amount":"100.00","method":"cash"}],"discounts":[{"id":"eb26b455-7802-4919-8d8e-78b28b0dffa4","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","amount":"10.00","note":"","byUserId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","at":"2027-01-10T23:52:15.870659Z"}],"media":[],"smsLogs":[{"id":"902e20ad-974d-46a1-a48a-39be4128be01","orderId":"8cf06a43-0509-4680-b504-ceb08c4ff072","templateType":"orderCreated","byUserId":null,"to":"+905320000001","body":"Moda Halı Yıkama: order 1 is booked. https://kirkit.test/public/track/oZcPviKev4kCsSchvh2d5w","creditCount":1,"status":"sent","failure":null,"isResent":false,"at":"2027-01-10T23:52:15.727816Z"}]}','failed');
INSERT INTO "records" VALUES('customers','954ba235-4625-4994-ad9f-a55025a67f6b',NULL,'{"businessId":"22c2c0f2-09b8-48f2-910b-170853fbfcc8","secondPhone":null,"notes":"Ring twice","createdAt":"2027-01-10T23:52:16.132629+00:00","balance":"0.00","orderCount":0,"mergedIntoId":null,"erasedAt":null,"version":0,"addresses":[{"label":"Home","text":"Moda Cd. 14/3","neighbourhood":"","directions":"","lat":40.9842,"lng":29.0262,"isApproximate":false,"archived":false,"id":"54970b7e-c43b-4522-883c-ae4e9661be6d","customerId":"954ba235-4625-4994-ad9f-a55025a67f6b"},{"label":"Work","text":"Moda Cd. 14/3","neighbourhood":"","directions":"Third floor","lat":40.9842,"lng":29.0262,"isApproximate":false,"archived":false,"id":"5afb8d73-c116-4979-8d9c-8af11b88e368","customerId":"954ba235-4625-4994-ad9f-a55025a67f6b"}],"id":"954ba235-4625-4994-ad9f-a55025a67f6b","name":"İsmail Kaya","phone":"+905320000002"}','pending');
INSERT INTO "records" VALUES('orders','66829f4e-d388-4ceb-a3ab-287a72e6164e',NULL,'{"businessId":"22c2c0f2-09b8-48f2-910b-170853fbfcc8","number":null,"stage":"washing","appointmentTime":null,"deliveryDate":null,"notes":"Wine stain","isOpeningBalance":false,"createdAt":"2027-01-10T23:52:16.132720+00:00","updatedAt":"2027-01-10T23:52:16.132720+00:00","version":0,"stageEvents":[{"orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e","to":"washing","from":"pickup","id":"9d3b3a27-c846-4003-b0a3-62b19be45ea9","byUserId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","at":"2027-01-10T23:52:16.133405+00:00"}],"media":[],"smsLogs":[],"id":"66829f4e-d388-4ceb-a3ab-287a72e6164e","customerId":"954ba235-4625-4994-ad9f-a55025a67f6b","addressId":"54970b7e-c43b-4522-883c-ae4e9661be6d","module":"carpet","pickupDate":"2027-01-07","trackingToken":"Z_bPGQnzZ03vZLeIKIVGpw","items":[{"index":null,"labelCode":null,"priceItemId":null,"widthCm":100,"lengthCm":300,"pieces":null,"note":"","status":"received","rack":"","id":"a82eed9f-7fcf-4490-b0fc-6f68e2a5af04","kind":"Wool","pricing":"perM2","unitPrice":"50.00","orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e","lineTotal":"150.00"}],"driverId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","payments":[{"customerId":"954ba235-4625-4994-ad9f-a55025a67f6b","cardRef":null,"note":"","reversedPaymentId":null,"byUserId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","at":"2027-01-10T23:52:16.133359+00:00","id":"0a672f30-64f4-437b-8db2-6dd9b146887a","orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e","amount":"50.00","method":"cash"}],"discounts":[{"note":"","byUserId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","at":"2027-01-10T23:52:16.133386+00:00","id":"19ddd30a-0b16-43bd-9aca-47d343442d2d","orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e","amount":"5.00"}],"total":"145.00","paid":"50.00","balance":"95.00"}','pending');
INSERT INTO "records" VALUES('routes','78c7501c-cf86-48a3-97eb-031c682b457d',NULL,'{"tripNumber":1,"start":null,"end":null,"id":"78c7501c-cf86-48a3-97eb-031c682b457d","driverId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","date":"2027-01-11","type":"pickup","stops":[{"orderId":"66829f4e-d388-4ceb-a3ab-287a72e6164e","kind":"pickup","status":"done","skipReason":"","isSeen":true}],"distanceM":900,"durationS":180,"state":"running","stopOrderIds":["66829f4e-d388-4ceb-a3ab-287a72e6164e"],"startedAt":"2027-01-10T23:52:16.133312+00:00","version":0}','pending');
INSERT INTO "records" VALUES('ledgerEntries','6ca725fb-9518-46dc-8150-2c2beacc5434',NULL,'{"id":"6ca725fb-9518-46dc-8150-2c2beacc5434","kind":"expense","amount":"-20.00","method":"cash","userId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","isHeld":false,"category":"fuel","expectedAmount":null,"orderId":null,"reversedEntryId":null,"note":"","byUserId":"fa304faa-976e-4bc0-ad80-59b05b7773b9","at":"2027-01-10T23:52:16.133453+00:00","version":0}','pending');
CREATE TABLE route_index (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    date TEXT NOT NULL,
    trip_number INTEGER NOT NULL,
    was_started INTEGER NOT NULL
  );
INSERT INTO "route_index" VALUES('78c7501c-cf86-48a3-97eb-031c682b457d','running','2027-01-11',1,1);
CREATE TABLE sync_values (name TEXT PRIMARY KEY, json TEXT NOT NULL);
INSERT INTO "sync_values" VALUES('business','{"id":"22c2c0f2-09b8-48f2-910b-170853fbfcc8","name":"Moda Halı Yıkama","logoUrl":null,"currency":"TRY","language":"en","timeZone":"Europe/Istanbul","phone":null,"addressText":"","lat":null,"lng":null,"trialEndsAt":"2099-01-01T00:00:00Z","planEndsAt":null,"plan":"trial","storageQuotaMb":50,"storageUsedMb":0,"smsCredits":1,"mediaPolicy":"block","discountLimitPercent":10,"trackingUrlPrefix":"https://kirkit.test/public/track/","version":9}');
INSERT INTO "sync_values" VALUES('cursor','"eyJlcG9jaCI6Ijg4OGFlMGVmLWQ2ZTMtNDZhZC1iZWFkLTRhZDJlNTI2NDEyYyIsInVzZXJfaWQiOiJmYTMwNGZhYS05NzZlLTRiYzAtYWQ4MC01OWIwNWI3NzczYjkiLCJyb2xlIjoiYWRtaW4iLCJzaW5jZSI6OSwidW50aWwiOm51bGwsInN0ZXBfaW5kZXgiOjAsImxhc3Rfa2V5IjpudWxsfQ"');
INSERT INTO "sync_values" VALUES('hasCaughtUp','true');
CREATE INDEX mutations_by_record ON mutations (record_id);
CREATE INDEX order_index_by_module ON order_index (module, created_at_ms);
CREATE INDEX order_index_by_stage ON order_index (stage, module, created_at_ms);
CREATE INDEX order_index_by_customer ON order_index (customer_id, created_at_ms);
CREATE INDEX order_index_by_number ON order_index (number);
CREATE INDEX order_index_by_token ON order_index (tracking_token);
CREATE INDEX order_index_to_return ON order_index (module) WHERE is_to_return;
CREATE INDEX customer_index_by_neighbourhood ON customer_index (neighbourhood);
CREATE INDEX customer_index_by_name ON customer_index (is_listed, search_text);
CREATE INDEX notification_index_by_time ON notification_index (at_ms);
CREATE INDEX notification_index_unread ON notification_index (is_read, order_id);
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('mutations',20);
INSERT INTO "sqlite_sequence" VALUES('print_jobs',1);
COMMIT;
PRAGMA user_version = 4;
