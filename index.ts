import { registerApp } from '@/screens/root/registerApp';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { createDeviceServices } from '@/services/deviceServices';

registerApp(createDeviceServices(createStoreBilling()));
